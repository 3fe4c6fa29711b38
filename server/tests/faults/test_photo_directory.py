from contextlib import contextmanager
from functools import partial

from amparo.settings import get_settings
from amparo.uploads.models import Upload
from tests.faults.queries import load_ids
from tests.requests.calls import get_problem
from tests.support.factories import build_idempotency_headers
from tests.uploads.photos import download_image, post_photo, upload_photos


@contextmanager
def disable_photo_directory():
    """Put a regular file at the directory's path. Mode bits would not stop root."""
    directory = get_settings().photo_directory
    moved_directory = directory.rename(directory.with_suffix(".moved"))
    directory.touch()
    try:
        yield
    finally:
        directory.unlink()
        moved_directory.rename(directory)


async def test_upload_gives_503_until_the_directory_is_writable(api_client):
    upload_photo = partial(post_photo, api_client, headers=build_idempotency_headers())

    with disable_photo_directory():
        first_response = await upload_photo()
    upload_id = (await upload_photo()).json()["id"]

    assert get_problem(first_response) == (503, "service_unavailable")
    assert await load_ids(Upload) == [upload_id]
    assert (await download_image(api_client, upload_id)).size == (40, 20)


async def test_unreadable_photo_gives_503_and_not_404(api_client):
    [upload_id] = await upload_photos(api_client)

    with disable_photo_directory():
        response = await api_client.get(f"/uploads/{upload_id}")

    assert get_problem(response) == (503, "service_unavailable")

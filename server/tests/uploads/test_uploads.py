import asyncio
from datetime import timedelta
from uuid import UUID

import pytest
from PIL import ExifTags, Image

from amparo.clock import get_current_time
from amparo.database import database
from amparo.settings import get_settings
from amparo.uploads.service import claim_uploads, purge_unused_uploads
from amparo.uploads.storage import get_photo_path
from tests.support.factories import build_idempotency_headers, sign_in_user
from tests.uploads.photos import download_image, encode_image, post_photo, upload_photos

HEIC_CONTENT = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(200)
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
PART_HEADER = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
LAST_BOUNDARY = b"\r\n--boundary--\r\n"


async def post_multipart(client, content):
    headers = MULTIPART_HEADERS | build_idempotency_headers()
    return await client.post("/uploads", content=content, headers=headers)


async def run_purge():
    async with database.begin() as session:
        await purge_unused_uploads(session)


async def test_upload_expires_after_a_day(create_client, user, time_machine):
    time_machine.move_to("2027-01-10T12:00:00Z", tick=False)
    client = create_client(await sign_in_user(user))

    response = await post_photo(client)

    assert response.status_code == 201
    assert response.json()["expiresAt"] == "2027-01-11T12:00:00Z"


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "RGBA"), ("PNG", "P"), ("PNG", "1"), ("PNG", "LA")],
)
async def test_photo_is_stored_as_jpeg(client, image_format, mode):
    response = await post_photo(client, encode_image(image_format, mode))

    image = await download_image(client, response.json()["id"])

    assert (image.format, image.size) == ("JPEG", (40, 20))


async def test_transparent_background_becomes_white(client):
    response = await post_photo(client, encode_image("PNG", "RGBA", color=(0, 0, 0, 0)))

    image = await download_image(client, response.json()["id"])

    assert image.getpixel((0, 0)) == (255, 255, 255)


async def test_16_bit_grey_keeps_its_level(client):
    response = await post_photo(client, encode_image("PNG", "I;16", color=32768))

    image = await download_image(client, response.json()["id"])

    assert image.getpixel((0, 0)) == 128


async def test_exif_orientation_is_applied(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    response = await post_photo(client, encode_image(exif=exif))

    image = await download_image(client, response.json()["id"])

    assert image.size == (20, 40)


async def test_photo_with_a_malformed_exif_tag_is_accepted(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "text"
    artist_entry, resolution_entry = b"\x01\x3b\x00\x02", b"\x01\x1a\x00\x02"
    exif_with_text_resolution = exif.tobytes().replace(artist_entry, resolution_entry)

    response = await post_photo(client, encode_image(exif=exif_with_text_resolution))

    assert (await download_image(client, response.json()["id"])).size == (20, 40)


async def test_photo_with_a_truncated_exif_block_is_accepted(client):
    response = await post_photo(client, encode_image("PNG", exif=b"Exif\x00\x00MM\x00\x2a"))

    assert response.status_code == 201


async def test_metadata_is_removed(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    response = await post_photo(client, encode_image(exif=exif, comment="private", xmp=b"private"))

    stored_photo = await client.get(f"/uploads/{response.json()['id']}")

    assert stored_photo.status_code == 200
    assert b"private" not in stored_photo.content


@pytest.mark.parametrize(
    "content",
    [b"", HEIC_CONTENT, encode_image("GIF"), encode_image(size=(900, 900))[:3000]],
    ids=["empty", "heic", "gif", "truncated"],
)
async def test_file_that_is_not_jpeg_or_png_is_refused(client, content):
    response = await post_photo(client, content)

    assert (response.status_code, response.json()["code"]) == (415, "invalid_photo")


@pytest.mark.parametrize("byte_count", [5 * 1024 * 1024 + 1, 6_000_000])
async def test_file_over_5_mb_returns_413(client, byte_count):
    response = await post_photo(client, encode_image().ljust(byte_count, b"\0"))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_file_of_exactly_5_mb_is_accepted(client):
    response = await post_photo(client, encode_image().ljust(5 * 1024 * 1024, b"\0"))

    assert response.status_code == 201


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(10_000, 10_000), (14_000, 14_000)])
async def test_image_with_too_many_pixels_is_refused(client, size):
    response = await post_photo(client, encode_image("PNG", "1", size))

    assert (response.status_code, response.json()["code"]) == (413, "too_many_pixels")


async def test_body_without_file_part_names_the_field(client):
    response = await client.post("/uploads", json={}, headers=build_idempotency_headers())

    assert response.json()["fieldErrors"][0]["field"] == "file"


async def test_malformed_multipart_returns_400(client):
    response = await post_multipart(client, b"not multipart")

    assert response.status_code == 400


async def test_body_is_not_read_without_a_session(anonymous_client):
    sent_chunks = []

    async def stream_body():
        sent_chunks.append(PART_HEADER)
        yield PART_HEADER

    response = await post_multipart(anonymous_client, stream_body())

    assert (response.status_code, sent_chunks) == (401, [])


async def test_stalled_uploads_hold_no_database_connection(client):
    upload_count = get_settings().database_pool_size
    barrier = asyncio.Barrier(upload_count + 1)

    async def stream_body():
        yield PART_HEADER
        await barrier.wait()
        await barrier.wait()
        yield encode_image() + LAST_BOUNDARY

    uploads = asyncio.gather(*(post_multipart(client, stream_body()) for _ in range(upload_count)))
    await barrier.wait()

    response = await client.get("/requests")

    await barrier.wait()
    await uploads
    assert response.status_code == 200


async def test_parallel_retries_create_one_upload(client):
    headers = build_idempotency_headers()

    responses = await asyncio.gather(*(post_photo(client, headers=headers) for _ in range(5)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_retry_with_other_content_keeps_the_first_photo(client):
    headers = build_idempotency_headers()
    await post_photo(client, encode_image(size=(40, 20)), headers)

    response = await post_photo(client, encode_image(size=(8, 8)), headers)

    assert (await download_image(client, response.json()["id"])).size == (40, 20)


async def test_retry_after_expiry_renews_the_upload(create_client, user, time_machine):
    time_machine.move_to("2027-01-10T12:00:00Z", tick=False)
    headers = build_idempotency_headers()
    await post_photo(create_client(await sign_in_user(user)), headers=headers)
    time_machine.shift(timedelta(days=2))

    response = await post_photo(create_client(await sign_in_user(user)), headers=headers)

    assert response.json()["expiresAt"] == "2027-01-13T12:00:00Z"


@pytest.fixture
def blocking_file(tmp_path, monkeypatch):
    """A regular file at the photo directory's path, which makes it unwritable even for root."""
    path = tmp_path / "photos"
    path.touch()
    monkeypatch.setattr(get_settings(), "photo_directory", path)
    return path


@pytest.mark.usefixtures("blocking_file")
async def test_unwritable_directory_returns_503(client):
    response = await post_photo(client)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_retry_stores_the_photo_once_the_directory_is_writable(client, blocking_file):
    headers = build_idempotency_headers()
    await post_photo(client, headers=headers)
    blocking_file.unlink()

    response = await post_photo(client, headers=headers)

    assert (await download_image(client, response.json()["id"])).size == (40, 20)


async def test_photo_of_another_user_returns_404(client, other_client):
    [upload_id] = await upload_photos(client)

    response = await other_client.get(f"/uploads/{upload_id}")

    assert response.status_code == 404


@pytest.mark.parametrize(("age_hours", "expected_to_exist"), [(23, True), (25, False)])
async def test_purge_deletes_unused_photo_after_a_day(
    client, time_machine, age_hours, expected_to_exist
):
    [upload_id] = await upload_photos(client)
    time_machine.move_to(get_current_time() + timedelta(hours=age_hours))

    await run_purge()

    assert get_photo_path(UUID(upload_id)).exists() is expected_to_exist


async def test_purge_keeps_attached_photo(client, create_client, user, time_machine):
    [upload_id] = await upload_photos(client)
    async with database.begin() as session:
        await claim_uploads(session, person_id=user.id, upload_ids_by_field={"a": UUID(upload_id)})
    time_machine.move_to(get_current_time() + timedelta(days=2))

    await run_purge()

    response = await create_client(await sign_in_user(user)).get(f"/uploads/{upload_id}")
    assert response.status_code == 200

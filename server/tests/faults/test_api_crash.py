"""The API process gets SIGKILL, and the client repeats its call with the same key."""

import asyncio
from functools import partial

from amparo.requests.models import RequestAttachment, ServiceRequest
from amparo.uploads.models import Upload
from tests.faults.calls import retry_call
from tests.faults.processes import abandon_call
from tests.faults.queries import block_writes, count_lock_waiters, load_ids
from tests.faults.waiting import wait_until
from tests.requests.calls import PHOTO_FIELD, post_request
from tests.support.factories import build_idempotency_headers, create_service_type
from tests.support.queries import count_rows
from tests.uploads.photos import download_image, post_photo, upload_photos


async def prepare_submission(client):
    """Upload a photo, and return a repeatable call that submits a request with it."""
    service_type = await create_service_type(form_fields=[PHOTO_FIELD])
    photos = {"certificate": await upload_photos(client)}
    return partial(post_request, client, service_type, build_idempotency_headers(), photos=photos)


async def test_submission_killed_before_its_commit_is_stored_once(api_process, api_client):
    submit_request = await prepare_submission(api_client)
    async with block_writes(RequestAttachment):
        call = asyncio.create_task(submit_request())
        await wait_until(count_lock_waiters)
        api_process.kill()
    await abandon_call(call)
    api_process.start()

    request = (await retry_call(submit_request)).json()

    assert await load_ids(ServiceRequest) == [request["id"]]
    assert len(request["attachments"]) == 1


async def test_submission_killed_after_its_commit_is_stored_once(
    api_process, api_client, database_proxy
):
    submit_request = await prepare_submission(api_client)
    database_proxy.silence_after(b"COMMIT;")
    call = asyncio.create_task(submit_request())
    committed_ids = await wait_until(lambda: load_ids(ServiceRequest))
    api_process.kill()
    await abandon_call(call)
    await database_proxy.restore()
    api_process.start()

    request = (await retry_call(submit_request)).json()

    assert await load_ids(ServiceRequest) == committed_ids == [request["id"]]


async def test_upload_killed_between_its_row_and_its_file_is_stored_once(api_process, api_client):
    upload_photo = partial(post_photo, api_client, headers=build_idempotency_headers())
    async with block_writes(Upload):
        call = asyncio.create_task(upload_photo())
        await wait_until(count_lock_waiters)
        api_process.kill()
    await abandon_call(call)
    api_process.start()

    upload_id = (await retry_call(upload_photo)).json()["id"]

    assert await load_ids(Upload) == [upload_id]
    assert (await download_image(api_client, upload_id)).size == (40, 20)


async def test_kill_under_concurrent_traffic_keeps_exactly_the_acknowledged_writes(
    api_process, api_client
):
    service_type = await create_service_type(form_fields=[PHOTO_FIELD])
    upload_ids, request_ids = [], []

    async def submit_requests():
        for _ in range(3):
            headers = build_idempotency_headers()
            upload = (await retry_call(partial(post_photo, api_client, headers=headers))).json()
            upload_ids.append(upload["id"])
            photos = {"certificate": [upload["id"]]}
            call = partial(post_request, api_client, service_type, headers, photos=photos)
            request_ids.append((await retry_call(call)).json()["id"])
            if len(request_ids) == 5:
                api_process.kill()
                api_process.start()

    await asyncio.gather(*(submit_requests() for _ in range(4)))

    assert await load_ids(ServiceRequest) == sorted(request_ids)
    assert await load_ids(Upload) == sorted(upload_ids)
    assert await count_rows(RequestAttachment) == 12
    assert {(await download_image(api_client, id_)).size for id_ in upload_ids} == {(40, 20)}

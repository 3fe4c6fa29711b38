import asyncio
from datetime import date

import pytest

from tests.requests.calls import (
    fetch_detail,
    get_field_errors,
    get_problem,
    post_attachments,
    post_move,
    submit_with_photos,
)
from tests.support.factories import build_idempotency_headers, create_request
from tests.uploads.photos import upload_photos


@pytest.fixture
async def requirement_with_five_photos(client, operator_client):
    request_id, upload_ids = await submit_with_photos(client, 5)
    await post_move(operator_client, request_id, "in_analysis")
    await post_move(operator_client, request_id, "pending_requirement", message="Foto ilegível")
    return request_id, upload_ids


async def test_documents_return_a_requirement_to_analysis(client, user):
    request = await create_request(user, status="pending_requirement")

    response = await post_attachments(
        client, request.id, uploadIds=await upload_photos(client), note="Frente e verso"
    )

    events = response.json()["events"]
    assert [(event["kind"], event["status"], event["message"]) for event in events] == [
        ("documents_sent", "pending_requirement", "Frente e verso"),
        ("status_changed", "in_analysis", None),
    ]


async def test_late_answer_clears_the_requirement(client, user):
    request = await create_request(
        user, status="pending_requirement", requirement_due_date=date(2020, 1, 1)
    )

    response = await post_attachments(client, request.id, uploadIds=await upload_photos(client))

    assert (response.json()["status"], response.json()["requirement"]) == ("in_analysis", None)


async def test_documents_keep_the_status_without_a_requirement(client, user):
    request = await create_request(user, status="assessment_scheduled")

    response = await post_attachments(client, request.id, uploadIds=await upload_photos(client))

    assert response.json()["status"] == "assessment_scheduled"


async def test_retry_attaches_once(client, user):
    request = await create_request(user)
    headers = build_idempotency_headers()
    upload_ids = await upload_photos(client)
    await post_attachments(client, request.id, headers, uploadIds=upload_ids)

    response = await post_attachments(client, request.id, headers, uploadIds=upload_ids)

    assert (len(response.json()["attachments"]), len(response.json()["events"])) == (1, 1)


async def test_closed_request_takes_no_documents(client, user):
    request = await create_request(user, status="denied")

    response = await post_attachments(client, request.id, uploadIds=await upload_photos(client))

    assert get_problem(response) == (409, "request_closed")


async def test_another_users_request_returns_404(other_client, user):
    request = await create_request(user)
    upload_ids = await upload_photos(other_client)

    response = await post_attachments(other_client, request.id, uploadIds=upload_ids)

    assert response.status_code == 404


async def test_sixth_photo_is_refused(client, requirement_with_five_photos):
    request_id, _ = requirement_with_five_photos

    response = await post_attachments(client, request_id, uploadIds=await upload_photos(client))

    assert get_problem(response) == (409, "too_many_photos")


async def test_replaced_photo_leaves_the_users_detail(client, requirement_with_five_photos):
    request_id, old_ids = requirement_with_five_photos
    new_ids = await upload_photos(client)

    response = await post_attachments(
        client, request_id, uploadIds=new_ids, replacedUploadIds=old_ids[:1]
    )

    assert [photo["uploadId"] for photo in response.json()["attachments"]] == old_ids[1:] + new_ids


async def test_agency_keeps_a_replaced_photo(client, operator_client, requirement_with_five_photos):
    request_id, old_ids = requirement_with_five_photos

    await post_attachments(
        client, request_id, uploadIds=await upload_photos(client), replacedUploadIds=old_ids[:1]
    )

    photos = (await operator_client.get(f"/operator/requests/{request_id}")).json()["attachments"]
    assert [photo["uploadId"] for photo in photos if photo["replacedAt"]] == old_ids[:1]


async def test_replacing_a_photo_outside_the_request_is_refused(
    client, requirement_with_five_photos
):
    request_id, _ = requirement_with_five_photos
    new_ids = await upload_photos(client)

    response = await post_attachments(
        client, request_id, uploadIds=new_ids, replacedUploadIds=new_ids
    )

    assert get_field_errors(response) == {"replacedUploadIds": "invalid"}


async def test_replacing_more_photos_than_are_sent_is_refused(client, requirement_with_five_photos):
    request_id, old_ids = requirement_with_five_photos

    response = await post_attachments(
        client, request_id, uploadIds=await upload_photos(client), replacedUploadIds=old_ids
    )

    assert get_field_errors(response) == {"replacedUploadIds": "too_long"}


async def test_replacing_without_a_requirement_is_refused(client):
    request_id, old_ids = await submit_with_photos(client, 1)

    response = await post_attachments(
        client, request_id, uploadIds=await upload_photos(client), replacedUploadIds=old_ids
    )

    assert get_field_errors(response) == {"replacedUploadIds": "not_allowed"}


async def test_parallel_calls_stop_at_five_photos(client):
    request_id, _ = await submit_with_photos(client, 3)
    upload_ids = await upload_photos(client, 8)

    responses = await asyncio.gather(
        *(post_attachments(client, request_id, uploadIds=[upload_id]) for upload_id in upload_ids)
    )

    assert sorted(response.status_code for response in responses) == [201] * 2 + [409] * 6
    assert len((await fetch_detail(client, request_id))["attachments"]) == 5

"""The API calls that the request tests share."""

from tests.support.factories import build_idempotency_headers, create_service_type
from tests.uploads.photos import upload_photos

PHOTO_FIELD = {"type": "photo", "key": "certificate", "label": "Certidão"}


async def post_request(client, service_type, headers=None, **body):
    return await client.post(
        "/requests",
        json={"serviceTypeId": str(service_type.id), **body},
        headers=headers or build_idempotency_headers(),
    )


async def post_attachments(client, request_id, headers=None, **body):
    return await client.post(
        f"/requests/{request_id}/attachments",
        json=body,
        headers=headers or build_idempotency_headers(),
    )


async def post_move(operator_client, request_id, status, **body):
    path = f"/operator/requests/{request_id}/status"
    return await operator_client.post(path, json={"status": status, **body})


async def fetch_detail(client, request_id):
    return (await client.get(f"/requests/{request_id}")).json()


async def submit_with_photos(client, photo_count):
    """Return the new request's id and its upload ids."""
    service_type = await create_service_type(form_fields=[PHOTO_FIELD])
    upload_ids = await upload_photos(client, photo_count)
    response = await post_request(client, service_type, photos={"certificate": upload_ids})
    return response.json()["id"], upload_ids


def get_problem(response):
    return response.status_code, response.json().get("code")


def get_field_errors(response):
    return {error["field"]: error["code"] for error in response.json()["fieldErrors"]}

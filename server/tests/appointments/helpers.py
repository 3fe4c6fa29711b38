from datetime import UTC, datetime

from tests.support.factories import build_idempotency_headers, create_request, create_service_type

NOW = datetime(2027, 1, 11, 15, tzinfo=UTC)
FIRST_SLOT_START = datetime(2027, 1, 19, 11, tzinfo=UTC)
SLOT_DAY = {"firstDate": "2027-01-19", "lastDate": "2027-01-19"}


async def publish_slots(operator_client, branch_id, **overrides):
    pattern = SLOT_DAY | {"weekdays": [1, 2, 3, 4, 5], "times": ["08:00", "09:00"]}
    path = f"/operator/branches/{branch_id}/slots"
    return await operator_client.post(path, json=pattern | overrides)


async def withdraw_slots(operator_client, branch_id, **overrides):
    path = f"/operator/branches/{branch_id}/slots/withdraw"
    return await operator_client.post(path, json=SLOT_DAY | overrides)


async def create_assessment_request(user, **overrides):
    service_type = await create_service_type(requires_assessment=True)
    return await create_request(user, service_type, **overrides)


async def post_booking(client, request, slot, headers=None):
    return await client.post(
        "/appointments",
        json={"requestId": str(request.id), "slotId": slot["id"]},
        headers=headers or build_idempotency_headers(),
    )


async def post_action(client, appointment, action, **body):
    return await client.post(f"/appointments/{appointment['id']}/{action}", json=body or None)


async def post_operator_action(operator_client, appointment, action, **body):
    path = f"/operator/appointments/{appointment['id']}/{action}"
    return await operator_client.post(path, json=body)


async def fetch_slots(client, branch_id, **parameters):
    return (await client.get("/slots", params={"branchId": branch_id, **parameters})).json()


async def fetch_free_times(client, branch_id):
    return [slot["localTime"] for slot in await fetch_slots(client, branch_id)]


async def fetch_appointment(client):
    return (await client.get("/appointments")).json()[0]

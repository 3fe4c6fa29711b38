from datetime import date

import pytest

from tests.requests.calls import (
    fetch_detail,
    get_problem,
    post_move,
    post_request,
    submit_with_photos,
)
from tests.support.factories import (
    create_request,
    create_requirement,
    create_service_type,
    create_user,
    reload_row,
    sign_in_user,
)

EXTENSION_PATH = "/operator/requests/deadline-extensions"
EXTENSION = {"dueFrom": "2027-01-05", "newDueDate": "2027-01-20"}


@pytest.fixture(autouse=True)
def freeze_time_on_january_6_in_brasilia(time_machine):
    time_machine.move_to("2027-01-07T01:30:00Z", tick=False)


@pytest.mark.parametrize(
    ("due_date", "expected_due_date"), [(None, "2027-02-05"), ("2027-01-15", "2027-01-15")]
)
async def test_requirement_reaches_the_user_with_its_deadline(
    client, operator_client, user, due_date, expected_due_date
):
    request = await create_request(user, status="in_analysis")

    await post_move(
        operator_client, request.id, "pending_requirement", message="Envie o RG", dueDate=due_date
    )

    requirement = (await fetch_detail(client, request.id))["requirement"]
    assert requirement == {"message": "Envie o RG", "dueDate": expected_due_date}


async def test_requirement_shows_the_latest_move_and_not_a_later_message(
    client, operator_client, user
):
    request = await create_request(user, status="in_analysis")
    await post_move(operator_client, request.id, "pending_requirement", message="Envie o RG")
    await post_move(operator_client, request.id, "in_analysis")
    await post_move(operator_client, request.id, "pending_requirement", message="Envie o CPF")

    await operator_client.post(f"/operator/requests/{request.id}/messages", json={"message": "Olá"})

    assert (await fetch_detail(client, request.id))["requirement"]["message"] == "Envie o CPF"


async def test_denial_has_its_reason_and_appeal_deadline(client, operator_client, user):
    request = await create_request(user, status="in_analysis")

    await post_move(operator_client, request.id, "denied", message="Falta carência")

    assert (await fetch_detail(client, request.id))["denial"] == {
        "reason": "Falta carência",
        "appealDueDate": "2027-02-05",
        "appealRequestId": None,
    }


@pytest.mark.parametrize(
    ("status", "body"),
    [
        ("pending_requirement", {}),
        ("denied", {}),
        ("denied", {"message": "  "}),
        ("pending_requirement", {"message": "Envie o RG", "dueDate": "2027-01-05"}),
        ("approved", {"dueDate": "2027-02-01"}),
    ],
)
async def test_move_with_wrong_message_or_due_date_returns_422(operator_client, user, status, body):
    request = await create_request(user, status="in_analysis")

    response = await post_move(operator_client, request.id, status, **body)

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("current_status", "next_status"),
    [
        ("submitted", "approved"),
        ("submitted", "cancelled"),
        ("in_analysis", "assessment_scheduled"),
        ("approved", "in_analysis"),
    ],
)
async def test_illegal_move_returns_409(operator_client, user, current_status, next_status):
    request = await create_request(user, status=current_status)

    response = await post_move(operator_client, request.id, next_status)

    assert get_problem(response) == (409, "illegal_transition")


async def test_message_joins_the_timeline(client, operator_client, user):
    request = await create_request(user)

    await operator_client.post(f"/operator/requests/{request.id}/messages", json={"message": "Olá"})

    [event] = (await fetch_detail(client, request.id))["events"]
    assert (event["kind"], event["author"], event["message"]) == (
        "message_added",
        "operator",
        "Olá",
    )


@pytest.mark.parametrize(
    "filters",
    [
        {"status": "denied"},
        {"serviceCode": "appeal"},
        {"contactPreference": "email"},
        {"protocol": "2027 0001 4821"},
    ],
)
async def test_queue_filter_selects_matching_requests(operator_client, user, filters):
    await create_request(user)
    await create_request(
        user,
        await create_service_type(code="appeal"),
        protocol="202700014821",
        status="denied",
        contact_preference="email",
    )

    response = await operator_client.get("/operator/requests", params=filters)

    assert [item["protocol"] for item in response.json()["items"]] == ["202700014821"]


async def test_queue_filters_by_person(operator_client, user):
    await create_request(await create_user())
    await create_request(user, protocol="202700014821")

    response = await operator_client.get("/operator/requests", params={"personId": str(user.id)})

    assert [item["protocol"] for item in response.json()["items"]] == ["202700014821"]


async def test_queue_continues_from_its_cursor(operator_client, user):
    service_type = await create_service_type()
    for _ in range(21):
        await create_request(user, service_type)
    cursor = (await operator_client.get("/operator/requests")).json()["nextCursor"]

    response = await operator_client.get("/operator/requests", params={"cursor": cursor})

    assert len(response.json()["items"]) == 1


async def test_queue_shows_the_number_of_who_prefers_a_call(operator_client, create_client):
    client = create_client(await sign_in_user(await create_user(phone="31991234567")))
    await post_request(client, await create_service_type(), contactPreference="phone")

    [entry] = (await operator_client.get("/operator/requests")).json()["items"]

    assert (entry["contactPreference"], entry["phone"]) == ("phone", "31991234567")


async def test_operator_reads_a_requests_photo(client, operator_client):
    request_id, [upload_id] = await submit_with_photos(client, 1)

    response = await operator_client.get(f"/operator/requests/{request_id}/photos/{upload_id}")

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


async def test_photo_of_a_different_request_returns_404(client, operator_client, user):
    _, [upload_id] = await submit_with_photos(client, 1)
    request = await create_request(user)

    response = await operator_client.get(f"/operator/requests/{request.id}/photos/{upload_id}")

    assert response.status_code == 404


async def test_extension_moves_only_deadlines_in_its_range(operator_client, user):
    requests = [await create_requirement(user, date(2027, 1, day)) for day in (4, 5, 19, 25)]

    response = await operator_client.post(EXTENSION_PATH, json=EXTENSION)

    due_days = [(await reload_row(request)).requirement_due_date.day for request in requests]
    assert due_days == [4, 20, 20, 25]
    assert response.json() == {"extendedCount": 2}


async def test_repeated_extension_adds_one_event(client, operator_client, user):
    request = await create_requirement(user, date(2027, 1, 5))
    await operator_client.post(EXTENSION_PATH, json=EXTENSION)

    await operator_client.post(EXTENSION_PATH, json=EXTENSION)

    events = (await fetch_detail(client, request.id))["events"]
    assert [event["kind"] for event in events] == ["deadline_extended"]

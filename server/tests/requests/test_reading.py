from datetime import UTC, date, datetime

from amparo.requests.models import RequestStatus
from amparo.requests.schemas import RequestSummary
from tests.support.factories import create_request, create_service_type

JANUARY_4 = datetime(2027, 1, 4, 13, 12, tzinfo=UTC)
JANUARY_6 = datetime(2027, 1, 6, 17, 5, tzinfo=UTC)


async def fetch_protocols(client, **parameters):
    response = await client.get("/requests", params=parameters)
    return [item["protocol"] for item in response.json()["items"]]


async def test_list_row_has_the_service_and_the_deadline(client, user):
    request = await create_request(
        user,
        await create_service_type(code="death_pension"),
        protocol="202700014821",
        status="pending_requirement",
        requirement_due_date=date(2027, 2, 5),
        created_at=JANUARY_4,
        updated_at=JANUARY_6,
    )

    response = await client.get("/requests")

    assert response.json()["items"] == [
        {
            "id": str(request.id),
            "protocol": "202700014821",
            "serviceCode": "death_pension",
            "serviceName": "Pensão por morte",
            "serviceCategory": "benefits",
            "requiresAssessment": False,
            "status": "pending_requirement",
            "requirementDueDate": "2027-02-05",
            "createdAt": "2027-01-04T13:12:00Z",
            "updatedAt": "2027-01-06T17:05:00Z",
        }
    ]


async def test_list_row_is_serialised_as_its_declared_schema(client, user):
    await create_request(user)

    [row] = (await client.get("/requests")).json()["items"]

    assert RequestSummary.model_validate(row).model_dump(mode="json", by_alias=True) == row


async def test_list_starts_with_the_latest_update(client, user):
    await create_request(user, protocol="202700000001", updated_at=JANUARY_6)
    await create_request(user, protocol="202700000002", updated_at=JANUARY_4)

    assert await fetch_protocols(client) == ["202700000001", "202700000002"]


async def test_list_filters_by_status(client, user):
    await create_request(user, protocol="202700000001", status="denied")
    await create_request(user, protocol="202700000002")

    assert await fetch_protocols(client, status="denied") == ["202700000001"]


async def test_pages_cover_requests_with_equal_times_once(client, user):
    service_type = await create_service_type()
    for _ in range(25):
        await create_request(user, service_type, updated_at=JANUARY_4)

    first_page = (await client.get("/requests")).json()
    last_page = (await client.get("/requests", params={"cursor": first_page["nextCursor"]})).json()

    assert (len(first_page["items"]), len(last_page["items"])) == (20, 5)
    assert len({item["id"] for item in first_page["items"] + last_page["items"]}) == 25
    assert last_page["nextCursor"] is None


async def test_malformed_cursor_returns_400(client):
    response = await client.get("/requests", params={"cursor": "malformed"})

    assert response.status_code == 400


async def test_open_list_leaves_out_closed_requests(client, user):
    for status in RequestStatus:
        await create_request(user, status=status)

    response = await client.get("/requests/open")

    assert {item["status"] for item in response.json()} == {
        "submitted",
        "in_analysis",
        "pending_requirement",
        "assessment_scheduled",
    }


async def test_lists_leave_out_other_users_requests(other_client, user):
    await create_request(user)

    assert (await other_client.get("/requests")).json() == {"items": [], "nextCursor": None}
    assert (await other_client.get("/requests/open")).json() == []


async def test_detail_of_another_users_request_returns_404(other_client, user):
    request = await create_request(user)

    response = await other_client.get(f"/requests/{request.id}")

    assert response.status_code == 404

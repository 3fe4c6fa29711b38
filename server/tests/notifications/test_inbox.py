import pytest

from tests.notifications.helpers import commit_notification
from tests.requests.calls import post_move
from tests.support.factories import build_idempotency_headers, create_request


async def fetch_entries(client):
    return (await client.get("/notifications")).json()["items"]


async def fetch_unread_count(client):
    return (await client.get("/notifications/unread-count")).json()["count"]


async def test_operator_move_adds_an_unread_entry(client, operator_client, user):
    request = await create_request(user, protocol="202700000007")

    await post_move(operator_client, request.id, "in_analysis")

    [entry] = await fetch_entries(client)
    expected = {
        "kind": "status_changed",
        "status": "in_analysis",
        "subjectId": str(request.id),
        "protocol": "202700000007",
        "readAt": None,
    }
    assert {key: entry[key] for key in expected} == expected


async def test_own_cancellation_adds_no_entry(client, user):
    request = await create_request(user)

    response = await client.post(
        f"/requests/{request.id}/cancel", headers=build_idempotency_headers()
    )

    assert response.is_success
    assert await fetch_entries(client) == []


async def test_entries_of_another_user_are_hidden(other_client, user):
    await commit_notification(user)

    assert await fetch_entries(other_client) == []
    assert await fetch_unread_count(other_client) == 0


async def test_second_page_holds_the_oldest_entry(client, user):
    for index in range(21):
        await commit_notification(user, protocol=str(index))
    cursor = (await client.get("/notifications")).json()["nextCursor"]

    page = (await client.get("/notifications", params={"cursor": cursor})).json()

    assert ([entry["protocol"] for entry in page["items"]], page["nextCursor"]) == (["0"], None)


async def test_reading_an_entry_lowers_the_unread_count(client, user):
    await commit_notification(user)
    await commit_notification(user)
    newest, _ = await fetch_entries(client)

    await client.post(f"/notifications/{newest['id']}/read")

    assert await fetch_unread_count(client) == 1


async def test_read_through_leaves_newer_entries_unread(client, user):
    for _ in range(3):
        await commit_notification(user)
    _, middle, _ = await fetch_entries(client)

    await client.post(f"/notifications/{middle['id']}/read-through")

    assert [entry["readAt"] is None for entry in await fetch_entries(client)] == [
        True,
        False,
        False,
    ]


@pytest.mark.parametrize("action", ["read", "read-through"])
async def test_reading_an_entry_of_another_user_returns_404(client, other_client, user, action):
    await commit_notification(user)
    [entry] = await fetch_entries(client)

    response = await other_client.post(f"/notifications/{entry['id']}/{action}")

    assert response.status_code == 404

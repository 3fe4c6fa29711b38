import asyncio

import pytest

from tests.requests.calls import fetch_detail, get_problem, post_move
from tests.support.factories import create_request


async def test_submitted_request_is_cancelled(client, user):
    request = await create_request(user)

    response = await client.post(f"/requests/{request.id}/cancel")

    assert response.json()["status"] == "cancelled"


async def test_repeated_cancel_adds_no_event(client, user):
    request = await create_request(user)
    await client.post(f"/requests/{request.id}/cancel")

    response = await client.post(f"/requests/{request.id}/cancel")

    assert [event["status"] for event in response.json()["events"]] == ["cancelled"]


@pytest.mark.parametrize("status", ["in_analysis", "assessment_scheduled", "approved", "denied"])
async def test_cancel_after_submitted_returns_409(client, user, status):
    request = await create_request(user, status=status)

    response = await client.post(f"/requests/{request.id}/cancel")

    assert get_problem(response) == (409, "illegal_transition")


async def test_cancel_of_another_users_request_returns_404(other_client, user):
    request = await create_request(user)

    response = await other_client.post(f"/requests/{request.id}/cancel")

    assert response.status_code == 404


@pytest.mark.parametrize("repetition", range(10))
async def test_cancel_racing_an_operator_move_has_one_winner(
    client, operator_client, user, repetition
):
    request = await create_request(user)

    cancellation, move = await asyncio.gather(
        client.post(f"/requests/{request.id}/cancel"),
        post_move(operator_client, request.id, "in_analysis"),
    )

    statuses = [event["status"] for event in (await fetch_detail(client, request.id))["events"]]
    assert (cancellation.status_code, move.status_code, statuses) in [
        (200, 409, ["cancelled"]),
        (409, 200, ["in_analysis"]),
    ]

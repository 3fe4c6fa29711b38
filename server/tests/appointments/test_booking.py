import asyncio
from collections import Counter
from uuid import UUID, uuid4

import pytest
from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

from amparo.appointments.errors import SlotUnavailableError
from amparo.appointments.service import book_appointment
from amparo.settings import get_settings
from tests.appointments.helpers import (
    FIRST_SLOT_START,
    create_assessment_request,
    fetch_free_times,
    post_booking,
)
from tests.branches.helpers import put_branches
from tests.requests.calls import fetch_detail, get_problem
from tests.support.factories import build_idempotency_headers, create_person, create_request


async def test_booking_returns_the_branch_time_and_the_deadline(client, service_request, slots):
    response = await post_booking(client, service_request, slots[0])

    assert response.status_code == 201
    assert response.json()["branch"]["name"] == "Agência Centro"
    assert response.json()["localTime"] == "08:00:00"
    assert response.json()["changeDeadline"] == "2027-01-18T11:00:00Z"


@pytest.mark.parametrize("status", ["submitted", "in_analysis"])
async def test_booking_schedules_the_request(client, user, slots, status):
    request = await create_assessment_request(user, status=status)

    await post_booking(client, request, slots[0])

    assert (await fetch_detail(client, request.id))["status"] == "assessment_scheduled"


@pytest.mark.parametrize("status", ["pending_requirement", "approved", "denied", "cancelled"])
async def test_request_in_another_status_cannot_book(client, user, slots, status):
    request = await create_assessment_request(user, status=status)

    response = await post_booking(client, request, slots[0])

    assert get_problem(response) == (409, "illegal_transition")


async def test_booked_slot_is_not_listed(client, branch_id, appointment):
    assert await fetch_free_times(client, branch_id) == ["09:00:00"]


async def test_taken_slot_returns_409_and_leaves_the_request(client, user, slots, appointment):
    second_request = await create_assessment_request(user)

    response = await post_booking(client, second_request, slots[0])

    assert get_problem(response) == (409, "slot_unavailable")
    assert (await fetch_detail(client, second_request.id))["status"] == "submitted"


async def test_fifty_concurrent_bookings_on_separate_connections_have_one_winner(slots):
    requests = [await create_assessment_request(await create_person()) for _ in range(50)]
    engine = create_async_engine(get_settings().build_database_url("asyncpg"), poolclass=NullPool)
    all_connected = asyncio.Barrier(50)

    async def attempt_booking(request):
        try:
            async with AsyncSession(engine) as session, session.begin():
                await session.connection()
                await all_connected.wait()
                await book_appointment(
                    session,
                    person_id=request.person_id,
                    request_id=request.id,
                    slot_id=UUID(slots[0]["id"]),
                )
        except SlotUnavailableError:
            return "refused"
        return "booked"

    async with asyncio.TaskGroup() as group:
        attempts = [group.create_task(attempt_booking(request)) for request in requests]

    assert Counter(attempt.result() for attempt in attempts) == {"booked": 1, "refused": 49}


async def test_concurrent_bookings_of_one_request_take_one_slot(
    client, branch_id, service_request, slots
):
    responses = await asyncio.gather(
        *(post_booking(client, service_request, slot) for slot in slots)
    )

    assert sorted(map(get_problem, responses)) == [(201, None), (409, "assessment_already_booked")]
    assert len(await fetch_free_times(client, branch_id)) == 1


async def test_repeated_call_returns_the_first_booking(client, service_request, slots):
    headers = build_idempotency_headers()
    first_response = await post_booking(client, service_request, slots[0], headers)

    second_response = await post_booking(client, service_request, slots[0], headers)

    assert second_response.json() == first_response.json()


async def test_past_slot_is_refused(sign_in_at, service_request, slots):
    client = await sign_in_at(FIRST_SLOT_START)

    response = await post_booking(client, service_request, slots[0])

    assert get_problem(response) == (409, "slot_unavailable")


async def test_unknown_slot_is_refused(client, service_request):
    response = await post_booking(client, service_request, {"id": str(uuid4())})

    assert get_problem(response) == (409, "slot_unavailable")


@pytest.mark.parametrize("change", [{"active": False}, {"offersAssessment": False}])
async def test_slot_of_a_branch_that_stopped_assessments_is_refused(
    client, operator_client, service_request, slots, change
):
    await put_branches(operator_client, change)

    response = await post_booking(client, service_request, slots[0])

    assert get_problem(response) == (409, "slot_unavailable")


async def test_request_without_assessment_is_refused(client, user, slots):
    request = await create_request(user)

    response = await post_booking(client, request, slots[0])

    assert get_problem(response) == (409, "assessment_not_required")


async def test_another_users_request_is_404(other_client, service_request, slots):
    response = await post_booking(other_client, service_request, slots[0])

    assert response.status_code == 404


async def test_list_holds_only_the_callers_appointments(other_client, appointment):
    response = await other_client.get("/appointments")

    assert response.json() == []

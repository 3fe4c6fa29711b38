from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import update

from amparo.appointments.models import Appointment
from amparo.database import database
from tests.appointments.helpers import (
    FIRST_SLOT_START,
    NOW,
    create_assessment_request,
    fetch_appointment,
    fetch_free_times,
    post_action,
    post_booking,
)
from tests.requests.calls import fetch_detail, get_problem
from tests.support.queries import list_notification_kinds

JUST_IN_TIME = FIRST_SLOT_START - timedelta(hours=24, minutes=1)
TOO_LATE = FIRST_SLOT_START - timedelta(hours=23, minutes=59)


async def test_cancel_24_hours_1_minute_before_succeeds(sign_in_at, appointment):
    client = await sign_in_at(JUST_IN_TIME)

    response = await post_action(client, appointment, "cancel")

    assert response.json()["status"] == "cancelled"


async def test_cancel_23_hours_59_minutes_before_returns_409(sign_in_at, appointment):
    client = await sign_in_at(TOO_LATE)

    response = await post_action(client, appointment, "cancel")

    assert get_problem(response) == (409, "change_deadline_passed")


async def test_cancel_returns_the_request_to_analysis(client, service_request, appointment):
    await post_action(client, appointment, "cancel")

    assert (await fetch_detail(client, service_request.id))["status"] == "in_analysis"


async def test_own_cancellation_notifies_nobody(client, appointment):
    await post_action(client, appointment, "cancel")

    assert await list_notification_kinds() == []


async def test_cancelled_slot_can_be_booked_again(client, service_request, slots, appointment):
    await post_action(client, appointment, "cancel")

    response = await post_booking(client, service_request, slots[0])

    assert response.status_code == 201


async def test_repeated_cancel_does_not_free_a_newer_booking(
    client, branch_id, service_request, slots, appointment
):
    await post_action(client, appointment, "cancel")
    await post_booking(client, service_request, slots[0])

    await post_action(client, appointment, "cancel")

    assert await fetch_free_times(client, branch_id) == ["09:00:00"]


async def test_reschedule_swaps_the_slots(client, branch_id, slots, appointment):
    response = await post_action(client, appointment, "reschedule", slotId=slots[1]["id"])

    assert response.json()["localTime"] == "09:00:00"
    assert await fetch_free_times(client, branch_id) == ["08:00:00"]


async def test_reschedule_to_a_taken_slot_keeps_the_booking(client, user, slots, appointment):
    await post_booking(client, await create_assessment_request(user), slots[1])

    response = await post_action(client, appointment, "reschedule", slotId=slots[1]["id"])

    assert get_problem(response) == (409, "slot_unavailable")
    assert appointment in (await client.get("/appointments")).json()


async def test_repeated_reschedule_succeeds(client, slots, appointment):
    await post_action(client, appointment, "reschedule", slotId=slots[1]["id"])

    response = await post_action(client, appointment, "reschedule", slotId=slots[1]["id"])

    assert response.status_code == 200


async def test_reschedule_23_hours_59_minutes_before_returns_409(sign_in_at, slots, appointment):
    client = await sign_in_at(TOO_LATE)

    response = await post_action(client, appointment, "reschedule", slotId=slots[1]["id"])

    assert get_problem(response) == (409, "change_deadline_passed")


async def test_reschedule_clears_the_sent_reminder(client, slots, appointment):
    async with database.begin() as session:
        await session.execute(update(Appointment).values(reminder_sent_at=NOW))

    await post_action(client, appointment, "reschedule", slotId=slots[1]["id"])

    async with database.begin() as session:
        row = await session.get(Appointment, UUID(appointment["id"]))
    assert row.reminder_sent_at is None


async def test_cancelled_appointment_cannot_be_rescheduled(client, slots, appointment):
    await post_action(client, appointment, "cancel")

    response = await post_action(client, appointment, "reschedule", slotId=slots[1]["id"])

    assert get_problem(response) == (409, "appointment_not_booked")


@pytest.mark.parametrize("action", ["cancel", "reschedule"])
async def test_another_users_appointment_is_404(client, other_client, slots, appointment, action):
    response = await post_action(other_client, appointment, action, slotId=slots[1]["id"])

    assert response.status_code == 404
    assert await fetch_appointment(client) == appointment

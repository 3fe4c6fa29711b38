from datetime import timedelta

import pytest

from tests.appointments.helpers import (
    FIRST_SLOT_START,
    fetch_appointment,
    fetch_free_times,
    post_booking,
    post_operator_action,
    withdraw_slots,
)
from tests.requests.calls import fetch_detail, get_problem, post_move
from tests.support.queries import list_notification_kinds

ONE_HOUR_BEFORE = FIRST_SLOT_START - timedelta(hours=1)
JUST_AFTER = FIRST_SLOT_START + timedelta(minutes=30)


async def test_user_sees_a_late_cancellation_and_its_reason(
    sign_in_at, operator_client, appointment
):
    client = await sign_in_at(ONE_HOUR_BEFORE)

    await post_operator_action(operator_client, appointment, "cancel", message="Falta de luz.")

    view = await fetch_appointment(client)
    assert (view["status"], view["changedBy"]) == ("cancelled", "operator")
    assert view["changeMessage"] == "Falta de luz."


async def test_cancellation_notifies_the_user_once(operator_client, appointment):
    await post_operator_action(operator_client, appointment, "cancel")

    assert await list_notification_kinds() == ["assessment_cancelled"]


async def test_late_reschedule_moves_the_booking_and_notifies_the_user(
    sign_in_at, operator_client, slots, appointment
):
    client = await sign_in_at(ONE_HOUR_BEFORE)

    await post_operator_action(operator_client, appointment, "reschedule", slotId=slots[1]["id"])

    assert (await fetch_appointment(client))["localTime"] == "09:00:00"
    assert await list_notification_kinds() == ["assessment_rescheduled"]


async def test_withdrawal_cancels_the_booking_and_notifies_the_user(
    client, operator_client, branch_id, appointment
):
    response = await withdraw_slots(operator_client, branch_id)

    assert response.json() == {"withdrawnCount": 2, "cancelledCount": 1}
    assert (await fetch_appointment(client))["status"] == "cancelled"
    assert await list_notification_kinds() == ["assessment_cancelled"]


async def test_withdrawn_slot_stays_unavailable_after_its_booking_is_cancelled(
    client, operator_client, branch_id, appointment
):
    await withdraw_slots(operator_client, branch_id, times=["08:00"])

    assert await fetch_free_times(client, branch_id) == ["09:00:00"]


async def test_move_to_analysis_releases_a_future_booking(
    client, operator_client, branch_id, service_request, appointment
):
    await post_move(operator_client, service_request.id, "in_analysis")

    assert (await fetch_appointment(client))["status"] == "cancelled"
    assert await fetch_free_times(client, branch_id) == ["08:00:00", "09:00:00"]
    assert await list_notification_kinds() == ["assessment_cancelled"]


async def test_outcome_can_follow_a_move_to_analysis(
    time_machine, operator_client, service_request, appointment
):
    time_machine.move_to(JUST_AFTER)
    await post_move(operator_client, service_request.id, "in_analysis")

    response = await post_operator_action(
        operator_client, appointment, "outcome", status="attended"
    )

    assert response.json()["status"] == "attended"


@pytest.mark.parametrize("status", ["attended", "missed"])
async def test_outcome_returns_the_request_to_analysis(
    sign_in_at, operator_client, service_request, appointment, status
):
    client = await sign_in_at(JUST_AFTER)

    await post_operator_action(operator_client, appointment, "outcome", status=status)

    assert (await fetch_detail(client, service_request.id))["status"] == "in_analysis"


@pytest.mark.parametrize(
    ("status", "expected"),
    [("missed", (201, None)), ("attended", (409, "assessment_already_attended"))],
)
async def test_only_a_missed_assessment_can_be_booked_again(
    sign_in_at, operator_client, service_request, slots, appointment, status, expected
):
    client = await sign_in_at(JUST_AFTER)
    await post_operator_action(operator_client, appointment, "outcome", status=status)

    response = await post_booking(client, service_request, slots[1])

    assert get_problem(response) == expected


async def test_outcome_before_the_start_is_refused(operator_client, appointment):
    response = await post_operator_action(operator_client, appointment, "outcome", status="missed")

    assert get_problem(response) == (409, "appointment_not_started")


@pytest.mark.parametrize(
    ("local_date", "expected_names"),
    [("2027-01-19", ["Maria d'Ávila Conceição"]), ("2027-01-20", [])],
)
async def test_list_gives_the_agenda_of_a_branch_and_day(
    operator_client, branch_id, appointment, local_date, expected_names
):
    response = await operator_client.get(
        "/operator/appointments", params={"branchId": branch_id, "localDate": local_date}
    )

    assert [record["personName"] for record in response.json()["items"]] == expected_names

from datetime import timedelta

import pytest

from tests.appointments.helpers import (
    NOW,
    SLOT_DAY,
    fetch_free_times,
    fetch_slots,
    post_booking,
    publish_slots,
    withdraw_slots,
)
from tests.branches.helpers import create_branch
from tests.requests.calls import get_problem


async def test_weekly_pattern_skips_other_weekdays_and_excluded_dates(
    client, operator_client, branch_id
):
    await publish_slots(
        operator_client,
        branch_id,
        lastDate="2027-01-28",
        weekdays=[2, 4],
        excludedDates=["2027-01-21"],
    )

    response = await client.get("/slots/dates", params={"branchId": branch_id})

    assert response.json() == ["2027-01-19", "2027-01-26", "2027-01-28"]


async def test_slot_in_manaus_has_the_local_time_and_its_instant(client, operator_client):
    branch_id = await create_branch(operator_client, timeZone="America/Manaus")
    await publish_slots(operator_client, branch_id, times=["08:00"])

    [slot] = await fetch_slots(client, branch_id)

    assert (slot["localTime"], slot["start"]) == ("08:00:00", "2027-01-19T12:00:00Z")


async def test_late_slot_in_acre_belongs_to_its_local_date(client, operator_client):
    branch_id = await create_branch(operator_client, timeZone="America/Rio_Branco")
    await publish_slots(operator_client, branch_id, lastDate="2027-01-20", times=["23:30"])

    slots = await fetch_slots(client, branch_id, localDate="2027-01-19")

    assert [slot["start"] for slot in slots] == ["2027-01-20T04:30:00Z"]


async def test_publishing_skips_past_times(client, operator_client, branch_id):
    today = {"firstDate": "2027-01-11", "lastDate": "2027-01-11"}

    await publish_slots(operator_client, branch_id, **today, times=["08:00", "16:00"])

    assert await fetch_free_times(client, branch_id) == ["16:00:00"]


async def test_publishing_again_adds_nothing_and_frees_nothing(
    client, operator_client, branch_id, appointment
):
    response = await publish_slots(operator_client, branch_id)

    assert response.json() == {"publishedCount": 0}
    assert await fetch_free_times(client, branch_id) == ["09:00:00"]


async def test_publishing_restores_withdrawn_slots(client, operator_client, branch_id, slots):
    await withdraw_slots(operator_client, branch_id)

    await publish_slots(operator_client, branch_id)

    assert await fetch_slots(client, branch_id) == slots


async def test_publishing_at_a_branch_without_assessments_is_refused(operator_client):
    branch_id = await create_branch(operator_client, offersAssessment=False)

    response = await publish_slots(operator_client, branch_id)

    assert get_problem(response) == (409, "branch_without_assessments")


@pytest.mark.parametrize(
    "overrides",
    [
        {"lastDate": "2027-01-18"},
        {"lastDate": "2028-06-01"},
        {"weekdays": [0]},
        {"times": []},
        {"times": ["08:00-03:00"]},
    ],
)
async def test_invalid_pattern_is_refused(operator_client, branch_id, overrides):
    response = await publish_slots(operator_client, branch_id, **overrides)

    assert get_problem(response) == (422, "invalid_fields")


async def test_operators_see_taken_slots(operator_client, branch_id, appointment):
    response = await operator_client.get(f"/operator/branches/{branch_id}/slots", params=SLOT_DAY)

    assert [slot["taken"] for slot in response.json()] == [True, False]


async def test_availability_lists_only_branches_with_a_free_slot(
    client, operator_client, branch_id, slots
):
    await create_branch(operator_client, code="no-slots")

    response = await client.get("/slots/availability")

    assert response.json() == [{"branchId": branch_id, "nextFreeDate": "2027-01-19"}]


async def test_availability_reflects_a_booking_after_30_seconds(
    time_machine, client, operator_client, branch_id, service_request
):
    await publish_slots(operator_client, branch_id, lastDate="2027-01-20", times=["08:00"])
    await client.get("/slots/availability")
    await post_booking(client, service_request, (await fetch_slots(client, branch_id))[0])
    time_machine.move_to(NOW + timedelta(seconds=30))

    response = await client.get("/slots/availability")

    assert response.json()[0]["nextFreeDate"] == "2027-01-20"

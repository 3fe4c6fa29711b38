import asyncio

import pytest
from sqlalchemy import delete

from amparo.database import database
from amparo.retirement.models import ContributionPeriod
from tests.requests.calls import fetch_detail, get_field_errors, get_problem, post_request
from tests.support.factories import (
    create_period,
    create_person,
    create_request,
    create_service_type,
)

MISSING_PERIOD = {"employerName": "Padaria Sol", "startDate": "1990-01-01", "endDate": "1992-06-30"}


@pytest.fixture
async def retirement_service():
    return await create_service_type(category="retirement", requires_period_review=True)


async def post_review(client, service_type, periods=(), missing_periods=()):
    review = {"periods": periods, "missingPeriods": missing_periods}
    return await post_request(client, service_type, periodReview=review)


def build_confirmation(period):
    return {"periodId": str(period.id), "confirmed": True}


async def test_flagged_period_is_kept_after_the_record_changes(client, user, retirement_service):
    period = await create_period(user)
    verdict = {"periodId": str(period.id), "confirmed": False, "reason": "Saí em 2015"}
    request_id = (await post_review(client, retirement_service, [verdict])).json()["id"]

    async with database.begin() as session:
        await session.execute(delete(ContributionPeriod))

    assert (await fetch_detail(client, request_id))["periodReview"]["periods"] == [
        {
            "periodId": str(period.id),
            "employerName": "Tecelagem Santa Rita",
            "startDate": "2010-01-01",
            "endDate": "2014-12-31",
            "confirmed": False,
            "reason": "Saí em 2015",
        }
    ]


async def test_operator_sees_missing_periods(client, operator_client, retirement_service):
    submission = await post_review(client, retirement_service, missing_periods=[MISSING_PERIOD])

    response = await operator_client.get(f"/operator/requests/{submission.json()['id']}")

    assert response.json()["periodReview"]["missingPeriods"] == [MISSING_PERIOD]


async def test_flagged_period_needs_a_reason(client, user, retirement_service):
    verdict = {"periodId": str((await create_period(user)).id), "confirmed": False, "reason": " "}

    response = await post_review(client, retirement_service, [verdict])

    assert get_field_errors(response) == {"periodReview.periods.0": "required"}


async def test_missing_period_cannot_end_before_it_starts(client, retirement_service):
    missing_period = MISSING_PERIOD | {"endDate": "1989-12-31"}

    response = await post_review(client, retirement_service, missing_periods=[missing_period])

    assert get_field_errors(response) == {
        "periodReview.missingPeriods.0.endDate": "end_before_start"
    }


@pytest.mark.parametrize("verdict_count", [0, 2])
async def test_review_names_each_period_once(client, user, retirement_service, verdict_count):
    verdicts = [build_confirmation(await create_period(user))] * verdict_count

    response = await post_review(client, retirement_service, verdicts)

    assert get_problem(response) == (409, "period_review_outdated")


async def test_review_of_another_persons_period_is_refused(client, retirement_service):
    period = await create_period(await create_person())

    response = await post_review(client, retirement_service, [build_confirmation(period)])

    assert get_problem(response) == (409, "period_review_outdated")


async def test_second_open_retirement_request_names_the_first(client, user, retirement_service):
    first_request = await create_request(user, await create_service_type(category="retirement"))

    response = await post_review(client, retirement_service)

    assert get_problem(response) == (409, "retirement_already_requested")
    assert response.json()["conflictingId"] == str(first_request.id)


async def test_denied_retirement_request_allows_another(client, user, retirement_service):
    await create_request(user, retirement_service, status="denied")

    response = await post_review(client, retirement_service)

    assert response.status_code == 201


async def test_parallel_retirement_applications_create_one(client, retirement_service):
    responses = await asyncio.gather(*(post_review(client, retirement_service) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9

from collections import Counter
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from amparo.errors import ApiError
from amparo.requests.schemas import (
    MissingPeriodView,
    PeriodReviewSubmission,
    PeriodReviewView,
    ReviewedPeriodView,
)
from amparo.retirement.periods import load_periods


class PeriodReviewOutdatedError(ApiError):
    status = 409
    code = "period_review_outdated"


async def build_review_snapshot(
    session: AsyncSession, *, person_id: UUID, review: PeriodReviewSubmission
) -> dict[str, Any]:
    """Return the review with each period's employer and dates, which imports may change later."""
    periods = await load_periods(session, person_id=person_id)
    reviewed_ids = Counter(verdict.period_id for verdict in review.periods)
    if reviewed_ids != Counter(period.id for period in periods):
        raise PeriodReviewOutdatedError("periodReview must name each of the caller's periods once")

    reasons = {
        verdict.period_id: verdict.reason for verdict in review.periods if not verdict.confirmed
    }
    snapshot = PeriodReviewView(
        periods=[
            ReviewedPeriodView(
                period_id=period.id,
                employer_name=period.employer_name,
                start_date=period.start_date,
                end_date=period.end_date,
                confirmed=period.id not in reasons,
                reason=reasons.get(period.id),
            )
            for period in periods
        ],
        missing_periods=[MissingPeriodView.model_validate(item) for item in review.missing_periods],
    )
    return snapshot.model_dump(mode="json")

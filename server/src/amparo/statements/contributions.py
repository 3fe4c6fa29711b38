"""The contribution record, presented as a statement."""

from uuid import UUID

from sqlalchemy import bindparam, select

from amparo.database import Executor
from amparo.retirement.models import ContributionPeriod
from amparo.statements.models import StatementType
from amparo.statements.schemas import ContributionMeta, Statement, StatementEntry

SELECT_PERIODS = (
    select(ContributionPeriod.__table__)
    .where(ContributionPeriod.person_id == bindparam("person_id"))
    .order_by(ContributionPeriod.start_date.desc(), ContributionPeriod.id)
)


async def load_contribution_statement(executor: Executor, *, person_id: UUID) -> Statement:
    """Return the whole record, one entry a period. It has no range and belongs to no benefit."""
    periods = await executor.execute(SELECT_PERIODS, {"person_id": person_id})
    entries = [
        StatementEntry(
            id=period.id,
            benefit_id=None,
            type=StatementType.CONTRIBUTION,
            reference=f"{period.start_date:%Y-%m}",
            description=period.employer_name,
            amount=period.monthly_base,
            meta=ContributionMeta(
                kind="contribution",
                start_date=period.start_date,
                end_date=period.end_date,
                category=period.category,
                indicator=period.indicator,
            ),
        )
        for period in periods
    ]
    return Statement(range=None, available_range=None, entries=entries)

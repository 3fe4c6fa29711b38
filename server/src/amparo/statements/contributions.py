"""The contribution record, presented as a statement."""

from uuid import UUID

from amparo.database import Executor
from amparo.retirement.periods import load_periods
from amparo.statements.models import StatementType
from amparo.statements.schemas import ContributionMeta, Statement, StatementEntry


async def load_contribution_statement(executor: Executor, *, person_id: UUID) -> Statement:
    """Return the whole record, one entry a period. It has no range and belongs to no benefit."""
    periods = await load_periods(executor, person_id=person_id)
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
        for period in reversed(periods)
    ]
    return Statement(range=None, available_range=None, entries=entries)

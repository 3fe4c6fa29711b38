from fastapi import APIRouter

from amparo.database import ReadConnection
from amparo.retirement.periods import load_periods
from amparo.retirement.rules import load_rule_steps
from amparo.retirement.schemas import ContributionPeriodView, RetirementRuleView
from amparo.sessions.dependencies import ReadingCaller

router = APIRouter(tags=["retirement"])


@router.get("/contribution-periods")
async def list_contribution_periods(
    caller: ReadingCaller, connection: ReadConnection
) -> list[ContributionPeriodView]:
    """All of the caller's periods, oldest first. An estimate needs every one, so none is paged."""
    rows = await load_periods(connection, person_id=caller.user_id)
    return [ContributionPeriodView.model_validate(row) for row in rows]


@router.get("/retirement-rules")
async def list_retirement_rules(
    _: ReadingCaller, connection: ReadConnection
) -> list[RetirementRuleView]:
    """The steps of the active rules, in the order in which the rules were created."""
    rows = await load_rule_steps(connection, include_inactive=False)
    return [RetirementRuleView.model_validate(row) for row in rows]

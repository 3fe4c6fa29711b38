from uuid import UUID

from fastapi import APIRouter

from amparo.catalogue.fields import Code
from amparo.database import Transaction
from amparo.operators.dependencies import Audit
from amparo.persons.service import get_person_by_id
from amparo.retirement import periods, rules
from amparo.retirement.schemas import (
    PeriodBatch,
    PeriodBatchResult,
    PeriodRecord,
    RetirementRuleRecord,
    RuleStepInput,
)
from amparo.schemas import ShortText

router = APIRouter(tags=["retirement"])


@router.get("/retirement-rules")
async def list_all_retirement_rules(session: Transaction) -> list[RetirementRuleRecord]:
    rows = await rules.load_rule_steps(session, include_inactive=True)
    return [RetirementRuleRecord.model_validate(row) for row in rows]


@router.put("/retirement-rules/steps")
async def upsert_rule_step(
    session: Transaction, audit: Audit, body: RuleStepInput
) -> RetirementRuleRecord:
    """Add or replace a step. A new code creates an active rule; an inactive rule stays inactive."""
    step = RetirementRuleRecord.model_validate(await rules.save_rule_step(session, step=body))
    audit.add_record_keys([step.code, step.id])
    return step


@router.delete("/retirement-rules/steps/{step_id}", status_code=204)
async def delete_rule_step(session: Transaction, step_id: UUID) -> None:
    await rules.remove_rule_step(session, step_id=step_id)


@router.post("/retirement-rules/{code}/deactivate", status_code=204)
async def deactivate_retirement_rule(session: Transaction, code: Code) -> None:
    """Leave every step of the rule, for both sexes, out of the estimates."""
    await rules.set_rule_active(session, code=code, active=False)


@router.post("/retirement-rules/{code}/activate", status_code=204)
async def activate_retirement_rule(session: Transaction, code: Code) -> None:
    await rules.set_rule_active(session, code=code, active=True)


@router.get("/persons/{person_id}/contribution-periods")
async def list_person_periods(session: Transaction, person_id: UUID) -> list[PeriodRecord]:
    person = await get_person_by_id(session, person_id=person_id)
    rows = await periods.load_periods(session, person_id=person.id)
    return [PeriodRecord.model_validate(row) for row in rows]


@router.put("/contribution-periods")
async def upsert_contribution_periods(
    session: Transaction, audit: Audit, body: PeriodBatch
) -> PeriodBatchResult:
    """Create or replace periods by source id: all of them, or none if one is refused."""
    audit.add_record_keys(period.source_id for period in body.periods)
    return PeriodBatchResult(changed_count=await periods.upsert_periods(session, body.periods))


@router.delete("/contribution-periods/{source_id:path}", status_code=204)
async def delete_contribution_period(session: Transaction, source_id: ShortText) -> None:
    await periods.delete_period(session, source_id=source_id)

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.database import Executor
from amparo.errors import NotFoundError
from amparo.retirement.models import RetirementRule, RetirementRuleStep
from amparo.retirement.schemas import RuleStepInput

SELECT_STEPS = (
    select(RetirementRuleStep.__table__, RetirementRule.name, RetirementRule.active)
    .join(RetirementRule)
    .order_by(RetirementRule.position, RetirementRuleStep.sex, RetirementRuleStep.effective_from)
)
SELECT_ACTIVE_STEPS = SELECT_STEPS.where(RetirementRule.active)


async def load_rule_steps(executor: Executor, *, include_inactive: bool) -> Sequence[Row[Any]]:
    return (await executor.execute(SELECT_STEPS if include_inactive else SELECT_ACTIVE_STEPS)).all()


async def save_rule_step(session: AsyncSession, *, step: RuleStepInput) -> Row[Any]:
    await session.execute(
        insert(RetirementRule)
        .values(code=step.code, name=step.name)
        .on_conflict_do_update(index_elements=["code"], set_={"name": step.name})
    )
    values = step.model_dump(exclude={"name"})
    step_id = await session.scalar(
        insert(RetirementRuleStep)
        .values(values)
        .on_conflict_do_update(index_elements=["code", "sex", "effective_from"], set_=values)
        .returning(RetirementRuleStep.id)
    )
    return (await session.execute(SELECT_STEPS.where(RetirementRuleStep.id == step_id))).one()


async def remove_rule_step(session: AsyncSession, *, step_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(RetirementRuleStep)
        .where(RetirementRuleStep.id == step_id)
        .returning(RetirementRuleStep.id)
    )
    if deleted_id is None:
        raise NotFoundError(f"Retirement rule step {step_id} does not exist")


async def set_rule_active(session: AsyncSession, *, code: str, active: bool) -> None:
    rule = await session.get(RetirementRule, code)
    if rule is None:
        raise NotFoundError(f"Retirement rule {code} does not exist")
    rule.active = active

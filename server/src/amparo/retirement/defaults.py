from importlib.resources import files

from pydantic import TypeAdapter
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.retirement.models import RetirementRule, RetirementRuleStep
from amparo.retirement.schemas import RuleStepInput


def read_default_steps() -> list[RuleStepInput]:
    content = files("amparo.retirement").joinpath("default_rules.json").read_bytes()
    return TypeAdapter(list[RuleStepInput]).validate_json(content)


async def load_default_rules(session: AsyncSession) -> None:
    """Add the default rules and steps that are missing. Existing ones keep an operator's edits."""
    steps = read_default_steps()
    rules = {step.code: {"code": step.code, "name": step.name} for step in steps}
    await session.execute(insert(RetirementRule).on_conflict_do_nothing(), list(rules.values()))
    await session.execute(
        insert(RetirementRuleStep).on_conflict_do_nothing(),
        [step.model_dump(exclude={"name"}) for step in steps],
    )

"""Writes statement lines. The lines of one benefit, type and reference form a group."""

from collections import Counter
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Integer, Text, Uuid, any_, bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.benefits.models import Benefit
from amparo.benefits.service import build_row_error
from amparo.errors import InvalidFieldsError, NotFoundError
from amparo.persons.models import InsuredPerson
from amparo.statements.models import LINE_KEY_COLUMNS, StatementLine, StatementType
from amparo.statements.operator_schemas import StatementEntryInput
from amparo.upserts import upsert_rows

# The lock keeps two writers of one group from leaving a mix of their lines.
LOCK_BENEFITS = (
    select(Benefit.id, Benefit.number, Benefit.person_id, InsuredPerson.cpf)
    .join(InsuredPerson)
    .where(Benefit.number == any_(bindparam("numbers", type_=ARRAY(Text))))
    .order_by(Benefit.number)
    .with_for_update(of=Benefit, key_share=True)
)


class GroupKey(NamedTuple):
    person_id: UUID
    type: StatementType
    reference: str
    benefit_id: UUID


async def replace_statement_lines(
    session: AsyncSession, rows: Sequence[StatementEntryInput]
) -> int:
    """Make `rows`, in order, the lines of each group that they name. Return how many changed.

    All lines of a group must be in one call. Raises InvalidFieldsError, with fields such as
    `3.benefitNumber` and before any write, for a benefit that the row's CPF does not hold.
    """
    if not rows:
        return 0
    line_counts: Counter[GroupKey] = Counter()
    lines = []
    for row, key in zip(rows, await resolve_group_keys(session, rows), strict=True):
        values = {
            "line_index": line_counts[key],
            "description": row.description,
            "amount": row.amount,
            "meta": row.meta.model_dump(mode="json"),
        }
        lines.append(key._asdict() | values)
        line_counts[key] += 1
    changed_count = await upsert_rows(session, StatementLine, lines, key=LINE_KEY_COLUMNS)
    return changed_count + await truncate_groups(session, line_counts)


async def delete_statement_lines(
    session: AsyncSession, *, benefit_id: UUID, statement_type: StatementType, reference: str
) -> int:
    benefit = await session.get(Benefit, benefit_id, with_for_update={"key_share": True})
    if benefit is None:
        raise NotFoundError("Benefit does not exist")
    key = GroupKey(benefit.person_id, statement_type, reference, benefit.id)
    return await truncate_groups(session, {key: 0})


async def resolve_group_keys(
    session: AsyncSession, rows: Sequence[StatementEntryInput]
) -> list[GroupKey]:
    numbers = list({row.benefit_number for row in rows})
    result = await session.execute(LOCK_BENEFITS, {"numbers": numbers})
    benefits = {(benefit.cpf, benefit.number): benefit for benefit in result}

    keys = []
    errors = []
    for index, row in enumerate(rows):
        if benefit := benefits.get((row.cpf, row.benefit_number)):
            keys.append(GroupKey(benefit.person_id, row.type, row.reference, benefit.id))
        else:
            errors.append(build_row_error(index, "benefitNumber", "This CPF has no such benefit"))
    if errors:
        raise InvalidFieldsError(*errors)
    return keys


async def truncate_groups(session: AsyncSession, line_counts: dict[GroupKey, int]) -> int:
    """Delete the lines of each group beyond its count, and return how many there were."""
    groups = (
        func.unnest(
            bindparam(None, [key.person_id for key in line_counts], ARRAY(Uuid)),
            bindparam(None, [key.type.value for key in line_counts], ARRAY(Text)),
            bindparam(None, [key.reference for key in line_counts], ARRAY(Text)),
            bindparam(None, [key.benefit_id for key in line_counts], ARRAY(Uuid)),
            bindparam(None, list(line_counts.values()), ARRAY(Integer)),
        )
        .table_valued(*GroupKey._fields, "line_count")
        .render_derived()
    )
    deleted_ids = await session.scalars(
        delete(StatementLine)
        .where(
            *(StatementLine.__table__.c[name] == groups.c[name] for name in GroupKey._fields),
            StatementLine.line_index >= groups.c.line_count,
        )
        .returning(StatementLine.id)
        .execution_options(synchronize_session=False)
    )
    return len(deleted_ids.all())

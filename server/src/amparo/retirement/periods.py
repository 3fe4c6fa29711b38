from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Row, Text, any_, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.database import Executor
from amparo.errors import FieldError, InvalidFieldsError, NotFoundError
from amparo.persons.service import UNKNOWN_CPF_MESSAGE, load_person_ids
from amparo.retirement.models import ContributionPeriod
from amparo.retirement.schemas import PeriodInput
from amparo.schemas import FieldErrorCode
from amparo.upserts import upsert_rows

SELECT_PERIODS = (
    select(ContributionPeriod.__table__)
    .where(ContributionPeriod.person_id == bindparam("person_id"))
    .order_by(ContributionPeriod.start_date, ContributionPeriod.id)
)


async def load_periods(executor: Executor, *, person_id: UUID) -> Sequence[Row[Any]]:
    return (await executor.execute(SELECT_PERIODS, {"person_id": person_id})).all()


async def upsert_periods(session: AsyncSession, rows: Sequence[PeriodInput]) -> int:
    """Create or replace periods by source id, and return how many changed.

    Of rows that share a source id, the last one wins. An unknown CPF raises InvalidFieldsError
    with the field `periods.<index>.cpf`, before anything is written.
    """
    if not rows:
        return 0
    person_ids = await _resolve_person_ids(session, rows)
    values = [row.model_dump(exclude={"cpf"}) | {"person_id": person_ids[row.cpf]} for row in rows]
    return await upsert_rows(session, ContributionPeriod, values, key=["source_id"])


async def delete_periods(session: AsyncSession, source_ids: Sequence[str]) -> int:
    """Return the number of periods deleted. An unknown source id is skipped."""
    if not source_ids:
        return 0
    deleted_ids = await session.scalars(
        delete(ContributionPeriod)
        .where(ContributionPeriod.source_id == any_(bindparam(None, source_ids, ARRAY(Text))))
        .returning(ContributionPeriod.id)
    )
    return len(deleted_ids.all())


async def delete_period(session: AsyncSession, *, source_id: str) -> None:
    if await delete_periods(session, [source_id]) == 0:
        raise NotFoundError("No contribution period has this sourceId")


async def _resolve_person_ids(
    session: AsyncSession, rows: Sequence[PeriodInput]
) -> dict[str, UUID]:
    person_ids = await load_person_ids(session, cpfs=(row.cpf for row in rows))
    errors = [
        FieldError(
            field=f"periods.{index}.cpf",
            code=FieldErrorCode.INVALID,
            message=UNKNOWN_CPF_MESSAGE,
        )
        for index, row in enumerate(rows)
        if row.cpf not in person_ids
    ]
    if errors:
        raise InvalidFieldsError(*errors)
    return person_ids

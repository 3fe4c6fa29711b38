from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.benefits.models import Benefit
from amparo.benefits.schemas import BenefitInput, BenefitRecord
from amparo.database import Executor
from amparo.errors import FieldError, InvalidFieldsError
from amparo.persons.service import UNKNOWN_CPF_MESSAGE, load_person_ids
from amparo.schemas import FieldErrorCode
from amparo.upserts import upsert_rows

SELECT_BENEFITS = (
    select(Benefit.__table__)
    .where(Benefit.person_id == bindparam("person_id"))
    .order_by(Benefit.active.desc(), Benefit.start_date.desc(), Benefit.number)
)
SELECT_HOLDER_IDS = select(Benefit.number, Benefit.person_id).where(
    Benefit.number == any_(bindparam("numbers", type_=ARRAY(Text)))
)


async def load_benefits(executor: Executor, *, person_id: UUID) -> list[BenefitRecord]:
    rows = await executor.execute(SELECT_BENEFITS, {"person_id": person_id})
    return [BenefitRecord.model_validate(row) for row in rows]


async def upsert_benefits(session: AsyncSession, rows: Sequence[BenefitInput]) -> int:
    """Create or replace benefits by number, and return how many changed.

    The last row of a repeated number wins. Raises InvalidFieldsError, with fields such as `3.cpf`
    and before any write, for an unknown CPF or a number that another person holds.
    """
    if not rows:
        return 0
    person_ids = await resolve_person_ids(session, rows)
    values = [row.model_dump(exclude={"cpf"}) | {"person_id": person_ids[row.cpf]} for row in rows]
    return await upsert_rows(session, Benefit, values, key=["number"], immutable=["person_id"])


async def resolve_person_ids(
    session: AsyncSession, rows: Sequence[BenefitInput]
) -> dict[str, UUID]:
    """Map each row's CPF to a person id, after checking that its number can be theirs."""
    person_ids = await load_person_ids(session, cpfs=(row.cpf for row in rows))
    holders = await session.execute(SELECT_HOLDER_IDS, {"numbers": [row.number for row in rows]})
    holder_ids = {benefit.number: benefit.person_id for benefit in holders}

    errors = []
    for index, row in enumerate(rows):
        person_id = person_ids.get(row.cpf)
        if person_id is None:
            errors.append(build_row_error(index, "cpf", UNKNOWN_CPF_MESSAGE))
        elif holder_ids.setdefault(row.number, person_id) != person_id:
            errors.append(build_row_error(index, "number", "Another person holds this benefit"))
    if errors:
        raise InvalidFieldsError(*errors)
    return person_ids


def build_row_error(index: int, field_name: str, message: str) -> FieldError:
    return FieldError(field=f"{index}.{field_name}", code=FieldErrorCode.INVALID, message=message)

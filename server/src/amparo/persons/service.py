from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Text, any_, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.models import User
from amparo.errors import NotFoundError
from amparo.persons.models import InsuredPerson
from amparo.persons.schemas import PersonInput, PersonRecord
from amparo.upserts import upsert_rows

SELECT_PERSON_RECORD = select(
    InsuredPerson.__table__, exists().where(User.id == InsuredPerson.id).label("has_account")
)
DISPLAY_NAME = func.coalesce(InsuredPerson.social_name, InsuredPerson.full_name)
SELECT_PERSON_IDS = select(InsuredPerson.cpf, InsuredPerson.id).where(
    InsuredPerson.cpf == any_(bindparam("cpfs", type_=ARRAY(Text)))
)
UNKNOWN_CPF_MESSAGE = "No insured person has this CPF"


async def load_person_ids(session: AsyncSession, *, cpfs: Iterable[str]) -> dict[str, UUID]:
    """Return the person ids by CPF. An unknown CPF is left out."""
    rows = await session.execute(SELECT_PERSON_IDS, {"cpfs": list(set(cpfs))})
    return {person.cpf: person.id for person in rows}


async def upsert_persons(session: AsyncSession, rows: Sequence[PersonInput]) -> int:
    """Create or replace persons by CPF, and return how many changed. The last row of a CPF wins."""
    values = [row.model_dump() for row in rows]
    return await upsert_rows(session, InsuredPerson, values, key=["cpf"])


async def get_person_by_id(session: AsyncSession, *, person_id: UUID) -> PersonRecord:
    return await _get_person(session, InsuredPerson.id == person_id)


async def get_person_by_cpf(session: AsyncSession, *, cpf: str) -> PersonRecord:
    return await _get_person(session, InsuredPerson.cpf == cpf)


async def _get_person(session: AsyncSession, condition: ColumnElement[bool]) -> PersonRecord:
    row = (await session.execute(SELECT_PERSON_RECORD.where(condition))).first()
    if row is None:
        raise NotFoundError("Insured person does not exist")
    return PersonRecord.model_validate(row)

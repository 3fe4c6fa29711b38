from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.models import User
from amparo.errors import NotFoundError
from amparo.persons.models import InsuredPerson
from amparo.persons.schemas import PersonInput, PersonRecord

SELECT_PERSON_RECORD = select(
    InsuredPerson.__table__, exists().where(User.id == InsuredPerson.id).label("has_account")
)


async def upsert_person(session: AsyncSession, *, person: PersonInput) -> UUID:
    values = person.model_dump()
    result = await session.execute(
        insert(InsuredPerson)
        .values(values)
        .on_conflict_do_update(index_elements=[InsuredPerson.cpf], set_=values)
        .returning(InsuredPerson.id)
    )
    return result.scalar_one()


async def get_person_by_id(session: AsyncSession, *, person_id: UUID) -> PersonRecord:
    return await _get_person(session, InsuredPerson.id == person_id)


async def get_person_by_cpf(session: AsyncSession, *, cpf: str) -> PersonRecord:
    return await _get_person(session, InsuredPerson.cpf == cpf)


async def _get_person(session: AsyncSession, condition: ColumnElement[bool]) -> PersonRecord:
    row = (await session.execute(SELECT_PERSON_RECORD.where(condition))).first()
    if row is None:
        raise NotFoundError("Insured person does not exist")
    return PersonRecord.model_validate(row)

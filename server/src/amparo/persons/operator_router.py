from uuid import UUID

from fastapi import APIRouter

from amparo.database import Transaction
from amparo.operators.dependencies import Audit
from amparo.persons import service
from amparo.persons.schemas import PersonInput, PersonRecord, PersonSearch

router = APIRouter(tags=["persons"])


@router.put("/persons")
async def upsert_person(session: Transaction, audit: Audit, body: PersonInput) -> PersonRecord:
    """Create the person with this CPF, or replace their record."""
    await service.upsert_persons(session, [body])
    person = await service.get_person_by_cpf(session, cpf=body.cpf)
    audit.add_record_keys([person.id])
    return person


@router.post("/persons/search")
async def find_person(session: Transaction, audit: Audit, body: PersonSearch) -> PersonRecord:
    """Find a person by CPF. This is a POST so that the CPF stays out of URLs and logs."""
    person = await service.get_person_by_cpf(session, cpf=body.cpf)
    audit.add_record_keys([person.id])
    return person


@router.get("/persons/{person_id}")
async def get_person(session: Transaction, person_id: UUID) -> PersonRecord:
    return await service.get_person_by_id(session, person_id=person_id)

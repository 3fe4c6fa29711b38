from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body

from amparo.benefits import service
from amparo.benefits.schemas import MAX_BATCH_ROW_COUNT, BatchResult, BenefitInput, BenefitRecord
from amparo.database import Transaction
from amparo.operators.dependencies import Audit
from amparo.persons.service import get_person_by_id

router = APIRouter(tags=["benefits"])


@router.put("/benefits")
async def upsert_benefits(
    session: Transaction,
    audit: Audit,
    rows: Annotated[list[BenefitInput], Body(max_length=MAX_BATCH_ROW_COUNT)],
) -> BatchResult:
    """Create or replace benefits by number. One refused row refuses the whole batch."""
    audit.add_record_keys(row.number for row in rows)
    return BatchResult(changed_row_count=await service.upsert_benefits(session, rows))


@router.get("/persons/{person_id}/benefits")
async def list_person_benefits(session: Transaction, person_id: UUID) -> list[BenefitRecord]:
    person = await get_person_by_id(session, person_id=person_id)
    return await service.load_benefits(session, person_id=person.id)

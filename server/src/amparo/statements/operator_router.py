from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query

from amparo.benefits.schemas import MAX_BATCH_ROW_COUNT, BatchResult
from amparo.database import Transaction
from amparo.operators.dependencies import Audit
from amparo.persons.service import get_person_by_id
from amparo.statements.models import StatementType
from amparo.statements.operator_schemas import StatementEntryInput
from amparo.statements.queries import load_statement
from amparo.statements.references import Reference
from amparo.statements.schemas import Statement, StatementQuery
from amparo.statements.service import delete_statement_lines, replace_statement_lines

router = APIRouter(tags=["statements"])


@router.put("/statement-entries")
async def replace_statement_entries(
    session: Transaction,
    audit: Audit,
    rows: Annotated[list[StatementEntryInput], Body(max_length=MAX_BATCH_ROW_COUNT)],
) -> BatchResult:
    """Replace all lines of each benefit, type and reference that the rows name."""
    audit.add_record_keys(row.benefit_number for row in rows)
    audit.add_record_keys(f"{row.benefit_number}/{row.type}/{row.reference}" for row in rows)
    return BatchResult(changed_row_count=await replace_statement_lines(session, rows))


@router.delete("/benefits/{benefit_id}/statement-entries/{statement_type}/{reference}")
async def delete_statement_entries(
    session: Transaction, benefit_id: UUID, statement_type: StatementType, reference: Reference
) -> BatchResult:
    """Withdraw all lines of one benefit, type and reference."""
    deleted_row_count = await delete_statement_lines(
        session, benefit_id=benefit_id, statement_type=statement_type, reference=reference
    )
    return BatchResult(changed_row_count=deleted_row_count)


@router.get("/persons/{person_id}/statements")
async def get_person_statement(
    session: Transaction, person_id: UUID, query: Annotated[StatementQuery, Query()]
) -> Statement:
    """The statement as the person sees it."""
    person = await get_person_by_id(session, person_id=person_id)
    return await load_statement(session, person_id=person.id, query=query)

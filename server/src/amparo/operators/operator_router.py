from typing import Annotated

from fastapi import APIRouter, Query

from amparo.database import Transaction
from amparo.operators.schemas import AuditFilters, AuditPage
from amparo.operators.service import load_audit_page

router = APIRouter(tags=["operators"])


@router.get("/audit-entries")
async def list_audit_entries(
    session: Transaction, filters: Annotated[AuditFilters, Query()]
) -> AuditPage:
    """The calls and commands that match every filter, newest first."""
    return await load_audit_page(session, filters=filters)

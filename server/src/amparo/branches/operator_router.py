from fastapi import APIRouter

from amparo.branches import service
from amparo.branches.schemas import (
    BranchBatch,
    BranchRecord,
    DirectoryUpdateResult,
    MunicipalityBatch,
    MunicipalityView,
)
from amparo.database import Transaction
from amparo.operators.dependencies import Audit
from amparo.schemas import StateCode

router = APIRouter(tags=["branches"])


@router.get("/branches")
async def list_branch_records(session: Transaction) -> list[BranchRecord]:
    """Every branch, the inactive ones included."""
    return await service.load_branch_records(session)


@router.put("/branches")
async def upsert_branches(
    session: Transaction, audit: Audit, body: BranchBatch
) -> DirectoryUpdateResult:
    """Create or replace branches by code. Branches that are not in the body stay as they are."""
    audit.add_record_keys(branch.code for branch in body.branches)
    changed_count = await service.upsert_branches(session, body.branches)
    return DirectoryUpdateResult(changed_count=changed_count)


@router.get("/municipalities")
async def list_municipality_records(
    session: Transaction, state: StateCode
) -> list[MunicipalityView]:
    return await service.load_municipalities(session, state=state)


@router.put("/municipalities")
async def upsert_municipalities(
    session: Transaction, audit: Audit, body: MunicipalityBatch
) -> DirectoryUpdateResult:
    """Create or replace municipalities by IBGE code."""
    audit.add_record_keys(municipality.ibge_code for municipality in body.municipalities)
    changed_count = await service.upsert_municipalities(session, body.municipalities)
    return DirectoryUpdateResult(changed_count=changed_count)

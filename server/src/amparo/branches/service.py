from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.branches.models import Branch, Dataset, Municipality
from amparo.branches.schemas import (
    BranchInput,
    BranchRecord,
    BranchView,
    MunicipalityInput,
    MunicipalityView,
)
from amparo.branches.snapshots import renew_dataset_version
from amparo.database import Executor
from amparo.errors import NotFoundError
from amparo.schemas import StateCode
from amparo.upserts import upsert_rows

SELECT_BRANCHES = select(Branch.__table__).order_by(Branch.code)


async def load_active_branches(executor: Executor) -> list[BranchView]:
    rows = await executor.execute(SELECT_BRANCHES.where(Branch.active))
    return [BranchView.model_validate(row) for row in rows]


async def load_branch_records(executor: Executor) -> list[BranchRecord]:
    return [BranchRecord.model_validate(row) for row in await executor.execute(SELECT_BRANCHES)]


async def load_municipalities(executor: Executor, *, state: StateCode) -> list[MunicipalityView]:
    rows = await executor.execute(
        select(Municipality.__table__)
        .where(Municipality.state == state)
        .order_by(Municipality.ibge_code)
    )
    return [MunicipalityView.model_validate(row) for row in rows]


async def get_branch(session: AsyncSession, *, branch_id: UUID) -> Branch:
    branch = await session.get(Branch, branch_id)
    if branch is None:
        raise NotFoundError(f"Branch {branch_id} does not exist")
    return branch


async def upsert_branches(session: AsyncSession, rows: Iterable[BranchInput]) -> int:
    """Return the number of branches created or changed. Of rows with one code, the last counts."""
    values = [row.model_dump() for row in rows]
    return await _upsert_rows(session, Branch, values, key="code", dataset=Dataset.BRANCHES)


async def upsert_municipalities(session: AsyncSession, rows: Iterable[MunicipalityInput]) -> int:
    """Return the number of municipalities created or changed."""
    values = [row.model_dump() | {"state": row.state} for row in rows]
    return await _upsert_rows(
        session, Municipality, values, key="ibge_code", dataset=Dataset.MUNICIPALITIES
    )


async def _upsert_rows(
    session: AsyncSession,
    model: type[Branch | Municipality],
    values: list[dict[str, Any]],
    *,
    key: str,
    dataset: Dataset,
) -> int:
    changed_count = await upsert_rows(session, model, values, key=[key])
    if changed_count:
        await renew_dataset_version(session, dataset=dataset)
    return changed_count

from fastapi import APIRouter, Request, Response

from amparo.branches.models import Dataset
from amparo.branches.schemas import BranchView, MunicipalityView
from amparo.branches.service import load_active_branches, load_municipalities
from amparo.branches.snapshots import SnapshotCache, load_dataset_version
from amparo.database import ReadConnection
from amparo.schemas import StateCode
from amparo.sessions.dependencies import ReadingCaller

router = APIRouter(tags=["branches"])

branch_cache = SnapshotCache()
municipality_caches = {state: SnapshotCache() for state in StateCode}


@router.get("/branches", response_model=list[BranchView])
async def list_branches(_: ReadingCaller, connection: ReadConnection, request: Request) -> Response:
    """Every active branch, with an ETag. The phone computes the distances."""
    snapshot = await branch_cache.get_snapshot(
        version=await load_dataset_version(connection, dataset=Dataset.BRANCHES),
        load_items=lambda: load_active_branches(connection),
    )
    return snapshot.build_response(request)


@router.get("/municipalities", response_model=list[MunicipalityView])
async def list_municipalities(
    _: ReadingCaller, connection: ReadConnection, request: Request, state: StateCode
) -> Response:
    """The municipalities of a state, with an ETag."""
    snapshot = await municipality_caches[state].get_snapshot(
        version=await load_dataset_version(connection, dataset=Dataset.MUNICIPALITIES),
        load_items=lambda: load_municipalities(connection, state=state),
    )
    return snapshot.build_response(request)

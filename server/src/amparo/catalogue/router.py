from fastapi import APIRouter, Request, Response

from amparo.branches.snapshots import SnapshotCache
from amparo.catalogue.schemas import ServiceTypeView
from amparo.catalogue.service import load_catalogue_version, load_service_types
from amparo.database import ReadConnection
from amparo.sessions.dependencies import ReadingCaller

router = APIRouter(tags=["catalogue"])

catalogue_cache = SnapshotCache()


@router.get("/service-types", response_model=list[ServiceTypeView])
async def list_service_types(
    _: ReadingCaller, connection: ReadConnection, request: Request
) -> Response:
    """The active services, in catalogue order."""

    async def load_views() -> list[ServiceTypeView]:
        rows = await load_service_types(connection, include_inactive=False)
        return [ServiceTypeView.model_validate(row) for row in rows]

    version = await load_catalogue_version(connection)
    snapshot = await catalogue_cache.get_snapshot(version=version, load_items=load_views)
    return snapshot.build_response(request)

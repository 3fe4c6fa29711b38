from fastapi import APIRouter

from amparo.catalogue.schemas import ServiceTypeView
from amparo.catalogue.service import load_service_types
from amparo.database import ReadConnection
from amparo.sessions.dependencies import CurrentCaller

router = APIRouter(tags=["catalogue"])


@router.get("/service-types")
async def list_service_types(_: CurrentCaller, connection: ReadConnection) -> list[ServiceTypeView]:
    """The active services, in catalogue order."""
    rows = await load_service_types(connection, include_inactive=False)
    return [ServiceTypeView.model_validate(row) for row in rows]

from fastapi import APIRouter

from amparo.catalogue.fields import Code
from amparo.catalogue.schemas import ServiceTypeDefinition, ServiceTypeView
from amparo.catalogue.service import load_service_types, save_service_type, withdraw_service_type
from amparo.database import Transaction

router = APIRouter(tags=["catalogue"])


@router.get("/service-types")
async def list_all_service_types(session: Transaction) -> list[ServiceTypeView]:
    rows = await load_service_types(session, include_inactive=True)
    return [ServiceTypeView.model_validate(row) for row in rows]


@router.put("/service-types/{code}")
async def upsert_service_type(
    session: Transaction, code: Code, body: ServiceTypeDefinition
) -> ServiceTypeView:
    """Add a service or replace its definition. Existing requests keep the labels they had."""
    service_type = await save_service_type(session, code=code, definition=body)
    return ServiceTypeView.model_validate(service_type)


@router.post("/service-types/{code}/deactivate")
async def deactivate_service_type(session: Transaction, code: Code) -> ServiceTypeView:
    return ServiceTypeView.model_validate(await withdraw_service_type(session, code=code))

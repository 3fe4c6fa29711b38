from collections.abc import Hashable, Sequence
from typing import Any

from sqlalchemy import Integer, Row, literal_column, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.catalogue.models import ServiceType
from amparo.catalogue.schemas import ServiceTypeDefinition
from amparo.database import Executor
from amparo.errors import NotFoundError

ALL_SERVICE_TYPES = select(ServiceType.__table__).order_by(ServiceType.position, ServiceType.code)
ACTIVE_SERVICE_TYPES = ALL_SERVICE_TYPES.where(ServiceType.active)
# PostgreSQL changes xmin whenever a row is written, so no writer can forget to renew the version.
ROW_VERSIONS = select(ServiceType.id, literal_column("xmin", Integer)).order_by(ServiceType.id)


async def load_catalogue_version(executor: Executor) -> Hashable:
    """Return a value that differs after any insert, update or delete of a service type."""
    return tuple(await executor.execute(ROW_VERSIONS))


async def load_service_types(
    executor: Executor, *, include_inactive: bool
) -> Sequence[Row[*tuple[Any, ...]]]:
    statement = ALL_SERVICE_TYPES if include_inactive else ACTIVE_SERVICE_TYPES
    return (await executor.execute(statement)).all()


async def save_service_type(
    session: AsyncSession, *, code: str, definition: ServiceTypeDefinition
) -> ServiceType:
    values = definition.model_dump()
    statement = (
        insert(ServiceType)
        .values(code=code, **values)
        .on_conflict_do_update(index_elements=[ServiceType.code], set_=values)
        .returning(ServiceType)
    )
    return (await session.scalars(statement)).one()


async def withdraw_service_type(session: AsyncSession, *, code: str) -> ServiceType:
    """Hide a service from the catalogue. Its existing requests continue."""
    service_type = await session.scalar(select(ServiceType).where(ServiceType.code == code))
    if service_type is None:
        raise NotFoundError(f"Service type {code!r} does not exist")
    service_type.active = False
    return service_type

from importlib.resources import files

from pydantic import TypeAdapter
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.catalogue.fields import Code
from amparo.catalogue.models import ServiceType
from amparo.catalogue.schemas import ServiceTypeDefinition


def read_default_services() -> dict[str, ServiceTypeDefinition]:
    """Return the packaged catalogue by service code."""
    content = files("amparo.catalogue").joinpath("default_services.json").read_bytes()
    return TypeAdapter(dict[Code, ServiceTypeDefinition]).validate_json(content)


async def load_default_services(session: AsyncSession) -> None:
    """Add the default services that are missing. An existing code keeps its operator's edits."""
    rows = [
        {"code": code, **definition.model_dump()}
        for code, definition in read_default_services().items()
    ]
    await session.execute(insert(ServiceType).on_conflict_do_nothing(index_elements=["code"]), rows)

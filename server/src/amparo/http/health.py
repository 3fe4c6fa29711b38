from fastapi import APIRouter
from sqlalchemy import select

from amparo.database import ReadConnection

router = APIRouter(tags=["health"])


@router.api_route("/health", methods=["GET", "HEAD"], status_code=204, include_in_schema=False)
async def check_health() -> None:
    """The process is running."""


@router.get("/ready", status_code=204, include_in_schema=False)
async def check_readiness(connection: ReadConnection) -> None:
    """The database answers."""
    await connection.execute(select(1))

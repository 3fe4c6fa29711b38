from fastapi import APIRouter

from amparo.benefits.schemas import BenefitRecord
from amparo.benefits.service import load_benefits
from amparo.database import ReadConnection
from amparo.sessions.dependencies import ReadingCaller

router = APIRouter(tags=["benefits"])


@router.get("/benefits")
async def list_benefits(caller: ReadingCaller, connection: ReadConnection) -> list[BenefitRecord]:
    """The caller's benefits: the active ones first, then the most recently started."""
    return await load_benefits(connection, person_id=caller.user_id)

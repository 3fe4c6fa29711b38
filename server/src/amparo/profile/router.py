from fastapi import APIRouter

from amparo.database import ReadConnection
from amparo.profile import service
from amparo.profile.schemas import Profile
from amparo.sessions.dependencies import CurrentCaller

router = APIRouter(tags=["profile"])


@router.get("/profile")
async def get_profile(caller: CurrentCaller, connection: ReadConnection) -> Profile:
    return await service.read_profile(connection, user_id=caller.user_id)

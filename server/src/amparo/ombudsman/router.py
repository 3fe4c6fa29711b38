from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from amparo.database import ReadConnection, Transaction
from amparo.idempotency.dependencies import Idempotency
from amparo.ombudsman import service
from amparo.ombudsman.schemas import OmbudsmanDetail, OmbudsmanMessageInput, OmbudsmanPage
from amparo.pagination import Cursor
from amparo.sessions.dependencies import CurrentCaller, ReadingCaller
from amparo.throttling.service import Throttle

SUBMISSION_THROTTLE = Throttle("ombudsman_submission", 30, timedelta(minutes=15))

router = APIRouter(tags=["ombudsman"])


@router.get("/ombudsman")
async def list_ombudsman_messages(
    caller: ReadingCaller, connection: ReadConnection, cursor: Cursor = None
) -> OmbudsmanPage:
    """The caller's messages, newest first."""
    return await service.load_message_page(connection, person_id=caller.user_id, cursor=cursor)


@router.get("/ombudsman/{message_id}")
async def get_ombudsman_message(
    caller: ReadingCaller, connection: ReadConnection, message_id: UUID
) -> OmbudsmanDetail:
    return await service.load_message(connection, person_id=caller.user_id, message_id=message_id)


@router.post("/ombudsman", status_code=201)
async def create_ombudsman_message(
    caller: CurrentCaller,
    session: Transaction,
    idempotency: Idempotency,
    body: OmbudsmanMessageInput,
) -> OmbudsmanDetail:
    """Errors: not_found (requestId is not one of the caller's requests), throttled."""
    await SUBMISSION_THROTTLE.count_attempt(str(caller.user_id))
    message_id = await idempotency.create_once(
        lambda: service.submit_message(session, person_id=caller.user_id, content=body)
    )
    return await service.load_message(session, person_id=caller.user_id, message_id=message_id)

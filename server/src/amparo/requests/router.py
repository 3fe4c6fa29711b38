from uuid import UUID

from fastapi import APIRouter, Response
from pydantic_core import to_json

from amparo.database import ReadConnection, Transaction
from amparo.idempotency.dependencies import Idempotency
from amparo.pagination import Cursor
from amparo.requests.attachments import send_documents
from amparo.requests.detail import load_request_detail
from amparo.requests.models import RequestStatus
from amparo.requests.schemas import (
    DocumentSubmission,
    RequestDetail,
    RequestPage,
    RequestSubmission,
    RequestSummary,
)
from amparo.requests.service import cancel_own_request, confirm_required_password, submit_request
from amparo.requests.summaries import load_open_summaries, load_summary_page
from amparo.sessions.dependencies import CurrentCaller, ReadingCaller

router = APIRouter(tags=["requests"])


@router.get("/requests", response_model=RequestPage)
async def list_requests(
    caller: ReadingCaller,
    connection: ReadConnection,
    status: RequestStatus | None = None,
    cursor: Cursor = None,
) -> Response:
    """The caller's requests, most recently updated first."""
    page = await load_summary_page(
        connection, person_id=caller.user_id, status=status, cursor=cursor
    )
    return Response(to_json(page), media_type="application/json")


@router.get("/requests/open", response_model=list[RequestSummary])
async def list_open_requests(caller: ReadingCaller, connection: ReadConnection) -> Response:
    """All of the caller's requests that are not approved, denied or cancelled."""
    summaries = await load_open_summaries(connection, person_id=caller.user_id)
    return Response(to_json(summaries), media_type="application/json")


@router.get("/requests/{request_id}")
async def get_request(
    caller: ReadingCaller, connection: ReadConnection, request_id: UUID
) -> RequestDetail:
    return await load_request_detail(connection, request_id=request_id, owner_id=caller.user_id)


@router.post("/requests", status_code=201)
async def create_request(
    caller: CurrentCaller, session: Transaction, idempotency: Idempotency, body: RequestSubmission
) -> RequestDetail:
    await confirm_required_password(user_id=caller.user_id, submission=body)
    request_id = await idempotency.create_once(
        lambda: submit_request(session, person_id=caller.user_id, submission=body)
    )
    return await load_request_detail(session, request_id=request_id, owner_id=caller.user_id)


@router.post("/requests/{request_id}/cancel")
async def cancel_request(
    caller: CurrentCaller, session: Transaction, request_id: UUID
) -> RequestDetail:
    await cancel_own_request(session, request_id=request_id, person_id=caller.user_id)
    return await load_request_detail(session, request_id=request_id, owner_id=caller.user_id)


@router.post("/requests/{request_id}/attachments", status_code=201)
async def add_attachments(
    caller: CurrentCaller,
    session: Transaction,
    idempotency: Idempotency,
    request_id: UUID,
    body: DocumentSubmission,
) -> RequestDetail:
    """Send more photos. A pending requirement returns to `in_analysis`, even after its deadline."""
    await idempotency.create_once(
        lambda: send_documents(
            session, request_id=request_id, person_id=caller.user_id, documents=body
        )
    )
    return await load_request_detail(session, request_id=request_id, owner_id=caller.user_id)

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from amparo.database import Transaction
from amparo.operators.dependencies import Audit
from amparo.requests.operator_queries import (
    check_request_photo,
    load_operator_detail,
    load_queue_page,
)
from amparo.requests.operator_schemas import (
    DeadlineExtension,
    DeadlineExtensionResult,
    OperatorMessage,
    OperatorRequestDetail,
    QueueFilters,
    QueuePage,
    StatusMove,
)
from amparo.requests.operator_service import (
    add_operator_message,
    apply_operator_move,
    extend_deadlines,
)
from amparo.uploads.storage import PHOTO_RESPONSES, build_photo_response

router = APIRouter(tags=["requests"])


@router.get("/requests")
async def list_request_queue(
    session: Transaction, filters: Annotated[QueueFilters, Query()]
) -> QueuePage:
    return await load_queue_page(session, filters=filters)


@router.post("/requests/deadline-extensions")
async def extend_requirement_deadlines(
    session: Transaction, audit: Audit, body: DeadlineExtension
) -> DeadlineExtensionResult:
    request_ids = await extend_deadlines(session, extension=body)
    audit.add_record_keys(request_ids)
    return DeadlineExtensionResult(extended_count=len(request_ids))


@router.get("/requests/{request_id}")
async def get_queued_request(session: Transaction, request_id: UUID) -> OperatorRequestDetail:
    return await load_operator_detail(session, request_id=request_id)


@router.get(
    "/requests/{request_id}/photos/{upload_id}", response_class=Response, responses=PHOTO_RESPONSES
)
async def get_request_photo(session: Transaction, request_id: UUID, upload_id: UUID) -> Response:
    await check_request_photo(session, request_id=request_id, upload_id=upload_id)
    return await build_photo_response(upload_id)


@router.post("/requests/{request_id}/status")
async def move_request_status(
    session: Transaction, request_id: UUID, body: StatusMove
) -> OperatorRequestDetail:
    await apply_operator_move(session, request_id=request_id, move=body)
    return await load_operator_detail(session, request_id=request_id)


@router.post("/requests/{request_id}/messages", status_code=201)
async def add_request_message(
    session: Transaction, request_id: UUID, body: OperatorMessage
) -> OperatorRequestDetail:
    await add_operator_message(session, request_id=request_id, message=body.message)
    return await load_operator_detail(session, request_id=request_id)

"""Reads one request in full, for its owner or for an operator."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from amparo.clock import compute_due_date
from amparo.database import Executor
from amparo.errors import NotFoundError
from amparo.requests.models import (
    EventKind,
    RequestAttachment,
    RequestEvent,
    RequestStatus,
    ServiceRequest,
)
from amparo.requests.schemas import (
    DenialView,
    RequestDetail,
    RequestEventView,
    RequestSummary,
    RequirementView,
)
from amparo.requests.summaries import SUMMARIES

SUMMARY = SUMMARIES.where(ServiceRequest.id == bindparam("request_id"))
REQUEST = SUMMARY.add_columns(
    ServiceRequest.person_id,
    ServiceRequest.service_type_id,
    ServiceRequest.contact_preference,
    ServiceRequest.answers,
    ServiceRequest.answer_labels,
    ServiceRequest.period_review,
    ServiceRequest.appealed_request_id,
)
EVENTS = (
    select(RequestEvent.__table__)
    .where(RequestEvent.request_id == bindparam("request_id"))
    .order_by(RequestEvent.at, RequestEvent.sequence_number)
)
ALL_PHOTOS = (
    select(RequestAttachment.__table__)
    .where(RequestAttachment.request_id == bindparam("request_id"))
    .order_by(RequestAttachment.id)
)
CURRENT_PHOTOS = ALL_PHOTOS.where(RequestAttachment.replaced_at.is_(None))
LATEST_APPEAL_ID = (
    select(ServiceRequest.id)
    .where(
        ServiceRequest.appealed_request_id == bindparam("request_id"),
        ServiceRequest.status != RequestStatus.CANCELLED,
    )
    .order_by(ServiceRequest.created_at.desc())
    .limit(1)
)


def find_latest_move(
    events: Sequence[RequestEventView], status: RequestStatus
) -> RequestEventView | None:
    moves = (event for event in reversed(events) if event.kind is EventKind.STATUS_CHANGED)
    return next((move for move in moves if move.status is status), None)


def build_requirement(detail: RequestDetail) -> RequirementView | None:
    if detail.requirement_due_date is None:
        return None
    move = find_latest_move(detail.events, RequestStatus.PENDING_REQUIREMENT)
    return RequirementView(
        message=move.message if move else None, due_date=detail.requirement_due_date
    )


async def load_denial(executor: Executor, detail: RequestDetail) -> DenialView | None:
    if detail.status is not RequestStatus.DENIED:
        return None
    move = find_latest_move(detail.events, RequestStatus.DENIED)
    return DenialView(
        reason=move.message if move else None,
        appeal_due_date=compute_due_date(move.at if move else detail.updated_at),
        appeal_request_id=await executor.scalar(LATEST_APPEAL_ID, {"request_id": detail.id}),
    )


async def load_summary(executor: Executor, request_id: UUID) -> RequestSummary:
    row = (await executor.execute(SUMMARY, {"request_id": request_id})).one()
    return RequestSummary.model_validate(row)


async def load_request_detail(
    executor: Executor, *, request_id: UUID, owner_id: UUID | None
) -> RequestDetail:
    """`owner_id` is None for an operator, who also sees the photos that were replaced."""
    parameters = {"request_id": request_id}
    request = (await executor.execute(REQUEST, parameters)).one_or_none()
    if request is None or owner_id not in (None, request.person_id):
        raise NotFoundError(f"Request {request_id} does not exist")

    events = await executor.execute(EVENTS, parameters)
    photos = await executor.execute(CURRENT_PHOTOS if owner_id else ALL_PHOTOS, parameters)
    answers = [{**label, "value": request.answers[label["key"]]} for label in request.answer_labels]
    detail = RequestDetail.model_validate(
        request._asdict()
        | {
            "events": events.mappings().all(),
            "attachments": photos.mappings().all(),
            "answers": answers,
            "requirement": None,
            "denial": None,
            "appealed_request": None,
        }
    )
    detail.requirement = build_requirement(detail)
    detail.denial = await load_denial(executor, detail)
    if request.appealed_request_id:
        detail.appealed_request = await load_summary(executor, request.appealed_request_id)
    return detail

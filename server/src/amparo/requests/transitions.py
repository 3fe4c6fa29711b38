"""The status table. Every change to a request's status or timeline goes through this module."""

from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from amparo.clock import compute_due_date, get_current_time
from amparo.errors import ApiError, NotFoundError
from amparo.notifications.service import notify_request_event
from amparo.requests.models import (
    EventAuthor,
    EventKind,
    RequestEvent,
    RequestStatus,
    ServiceRequest,
)

USER, OPERATOR, SYSTEM = EventAuthor.USER, EventAuthor.OPERATOR, EventAuthor.SYSTEM

# Current status -> next status -> the authors who may make that move.
TRANSITIONS: dict[RequestStatus, dict[RequestStatus, set[EventAuthor]]] = {
    RequestStatus.SUBMITTED: {
        RequestStatus.IN_ANALYSIS: {OPERATOR},
        RequestStatus.ASSESSMENT_SCHEDULED: {USER},
        RequestStatus.CANCELLED: {USER},
    },
    RequestStatus.IN_ANALYSIS: {
        RequestStatus.PENDING_REQUIREMENT: {OPERATOR},
        RequestStatus.ASSESSMENT_SCHEDULED: {USER},
        RequestStatus.APPROVED: {OPERATOR},
        RequestStatus.DENIED: {OPERATOR},
    },
    RequestStatus.PENDING_REQUIREMENT: {RequestStatus.IN_ANALYSIS: {USER, OPERATOR}},
    RequestStatus.ASSESSMENT_SCHEDULED: {RequestStatus.IN_ANALYSIS: {USER, OPERATOR, SYSTEM}},
}


class IllegalTransitionError(ApiError):
    status = 409
    code = "illegal_transition"


async def lock_request(
    session: AsyncSession, *, request_id: UUID, owner_id: UUID | None
) -> ServiceRequest:
    """Lock a request until the transaction ends. `owner_id` is None for an operator."""
    request = await session.get(
        ServiceRequest, request_id, with_for_update=True, populate_existing=True
    )
    if request is None or owner_id not in (None, request.person_id):
        raise NotFoundError(f"Request {request_id} does not exist")
    return request


async def stage_request_event(
    session: AsyncSession,
    *,
    request: ServiceRequest,
    kind: EventKind,
    author: EventAuthor,
    message: str | None = None,
    notifies: bool = True,
) -> RequestEvent:
    """Add an event without flushing, so that a bulk action writes its rows in batches."""
    request.updated_at = get_current_time()
    event = RequestEvent(
        request_id=request.id,
        kind=kind,
        status=request.status,
        author=author,
        message=message,
        at=request.updated_at,
    )
    session.add(event)
    if notifies:
        await notify_request_event(session, request=request, event=event)
    return event


async def add_request_event(
    session: AsyncSession,
    *,
    request: ServiceRequest,
    kind: EventKind,
    author: EventAuthor,
    message: str | None = None,
) -> RequestEvent:
    event = await stage_request_event(
        session, request=request, kind=kind, author=author, message=message
    )
    await session.flush()
    return event


async def move_request(
    session: AsyncSession,
    *,
    request: ServiceRequest,
    status: RequestStatus,
    author: EventAuthor,
    message: str | None = None,
    due_date: date | None = None,
    notifies: bool = True,
) -> RequestEvent:
    """Move a locked request to `status`. `due_date` applies to a requirement.

    `notifies` is False when the caller sends a more specific notification for the same change.
    """
    if author not in TRANSITIONS.get(request.status, {}).get(status, set()):
        raise IllegalTransitionError(
            f"{author} cannot move a request from {request.status} to {status}"
        )
    request.status = status
    request.requirement_due_date = (
        due_date or compute_due_date(get_current_time())
        if status is RequestStatus.PENDING_REQUIREMENT
        else None
    )
    event = await stage_request_event(
        session,
        request=request,
        kind=EventKind.STATUS_CHANGED,
        author=author,
        message=message,
        notifies=notifies,
    )
    await session.flush()
    return event

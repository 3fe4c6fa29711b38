"""What operators do to requests, through the API and through the `amparo` command."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.appointments.service import release_future_booking
from amparo.profile.bank_accounts import apply_bank_account_change
from amparo.requests.models import EventAuthor, EventKind, RequestStatus, ServiceRequest
from amparo.requests.operator_schemas import DeadlineExtension, StatusMove
from amparo.requests.transitions import (
    add_request_event,
    lock_request,
    move_request,
    stage_request_event,
)

EXTENSION_BATCH_SIZE = 500


async def apply_operator_move(session: AsyncSession, *, request_id: UUID, move: StatusMove) -> None:
    """Move a request as an operator. Every consequence of such a move belongs here."""
    request = await lock_request(session, request_id=request_id, owner_id=None)
    # No operator's move leads to assessment_scheduled, so none leaves a booking in force.
    was_booking_released = await release_future_booking(
        session, request=request, message=move.message
    )
    is_only_cancellation = was_booking_released and move.status is RequestStatus.IN_ANALYSIS
    await move_request(
        session,
        request=request,
        status=move.status,
        author=EventAuthor.OPERATOR,
        message=move.message,
        due_date=move.due_date,
        notifies=not is_only_cancellation,
    )
    await apply_bank_account_change(session, request=request)


async def add_operator_message(session: AsyncSession, *, request_id: UUID, message: str) -> None:
    request = await lock_request(session, request_id=request_id, owner_id=None)
    await add_request_event(
        session,
        request=request,
        kind=EventKind.MESSAGE_ADDED,
        author=EventAuthor.OPERATOR,
        message=message,
    )


async def extend_deadlines(session: AsyncSession, *, extension: DeadlineExtension) -> list[UUID]:
    """Return the ids of the requests extended. Repeating an extension changes nothing."""
    next_batch = (
        select(ServiceRequest)
        .where(
            ServiceRequest.requirement_due_date >= extension.due_from,
            ServiceRequest.requirement_due_date < extension.new_due_date,
        )
        .limit(EXTENSION_BATCH_SIZE)
        .with_for_update()
    )
    request_ids: list[UUID] = []
    while requests := (await session.scalars(next_batch)).all():
        for request in requests:
            request.requirement_due_date = extension.new_due_date
            await stage_request_event(
                session,
                request=request,
                kind=EventKind.DEADLINE_EXTENDED,
                author=EventAuthor.OPERATOR,
                message=extension.message,
            )
        await session.flush()
        request_ids.extend(request.id for request in requests)
    return request_ids

"""Tells a person that something changed."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from amparo.notifications.models import Notification, NotificationKind
from amparo.requests.models import EventAuthor, RequestEvent, RequestStatus, ServiceRequest


async def notify_person(
    session: AsyncSession,
    *,
    person_id: UUID,
    kind: NotificationKind,
    subject_id: UUID,
    protocol: str,
    status: RequestStatus | None = None,
) -> None:
    session.add(
        Notification(
            person_id=person_id, kind=kind, subject_id=subject_id, protocol=protocol, status=status
        )
    )


async def notify_request_event(
    session: AsyncSession, *, request: ServiceRequest, event: RequestEvent
) -> None:
    if event.author is EventAuthor.USER:
        return
    await notify_person(
        session,
        person_id=request.person_id,
        kind=NotificationKind(event.kind.value),
        subject_id=request.id,
        protocol=request.protocol,
        status=event.status,
    )

"""Tells a person that something changed: in the inbox, on their sockets and, if due, by e-mail."""

from uuid import UUID, uuid4

from sqlalchemy import text
from sqlalchemy.event import listens_for
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from amparo.clock import get_current_time
from amparo.jobs.service import enqueue_job
from amparo.notifications.models import Notification, NotificationKind
from amparo.notifications.schemas import InboxEntry, Publication
from amparo.requests.models import (
    ContactPreference,
    EventAuthor,
    RequestEvent,
    RequestStatus,
    ServiceRequest,
)

CHANNEL = "notifications"
NOTIFY_ALL = text(
    f"SELECT pg_notify('{CHANNEL}', payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)

ALWAYS_MAILED_STATUSES = {
    RequestStatus.PENDING_REQUIREMENT,
    RequestStatus.APPROVED,
    RequestStatus.DENIED,
}


@listens_for(Session, "after_flush")
def publish_new_notifications(session: Session, _flush_context: object) -> None:
    """NOTIFY a flush's notifications in one statement. PostgreSQL delivers them on commit."""
    payloads = [
        Publication(
            person_id=row.person_id, notification=InboxEntry.model_validate(row)
        ).model_dump_json()
        for row in session.new
        if isinstance(row, Notification)
    ]
    if payloads:
        session.connection().execute(NOTIFY_ALL, {"payloads": payloads})


def is_always_mailed(kind: NotificationKind, status: RequestStatus | None) -> bool:
    if kind is NotificationKind.STATUS_CHANGED:
        return status in ALWAYS_MAILED_STATUSES
    return kind not in (NotificationKind.MESSAGE_ADDED, NotificationKind.DEADLINE_EXTENDED)


async def notify_person(
    session: AsyncSession,
    *,
    person_id: UUID,
    kind: NotificationKind,
    subject_id: UUID,
    protocol: str,
    status: RequestStatus | None = None,
    prefers_mail: bool = False,
) -> None:
    """Record a notification. It runs no query: the next flush writes and publishes it."""
    notification = Notification(
        id=uuid4(),
        person_id=person_id,
        kind=kind,
        subject_id=subject_id,
        protocol=protocol,
        status=status,
        created_at=get_current_time(),
        read_at=None,
    )
    session.add(notification)
    if prefers_mail or is_always_mailed(kind, status):
        enqueue_job(session, "send_notification_mail", notification_id=str(notification.id))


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
        prefers_mail=request.contact_preference == ContactPreference.EMAIL,
    )

"""Publishes notifications to every API process, if and when their transaction commits."""

from sqlalchemy import event, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from amparo.notifications.models import Notification
from amparo.notifications.schemas import InboxEntry, Publication

CHANNEL = "notifications"
PENDING_KEY = "unpublished_notifications"

NOTIFY_ALL = text(
    f"SELECT pg_notify('{CHANNEL}', payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)


def publish_on_commit(session: AsyncSession, notification: Notification) -> None:
    session.info.setdefault(PENDING_KEY, []).append(notification)


@event.listens_for(Session, "before_commit")
def publish_pending_notifications(session: Session) -> None:
    """Send one statement for the whole transaction, so that a bulk action adds no round trips."""
    payloads = [
        Publication(
            person_id=notification.person_id, notification=InboxEntry.model_validate(notification)
        ).model_dump_json()
        for notification in session.info.pop(PENDING_KEY, ())
        if notification in session  # A savepoint's rollback expunges its rows.
    ]
    if payloads:
        session.execute(NOTIFY_ALL, {"payloads": payloads})

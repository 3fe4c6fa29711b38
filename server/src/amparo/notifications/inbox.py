"""A person's list of notifications, and what they have read."""

from operator import attrgetter
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.clock import get_current_time
from amparo.database import Executor
from amparo.errors import NotFoundError
from amparo.notifications.models import Notification
from amparo.notifications.schemas import InboxEntry, InboxPage
from amparo.pagination import decode_cursor, paginate_statement, split_page

IS_OWN = Notification.person_id == bindparam("owner_id")
IS_UNREAD = Notification.read_at.is_(None)

SELECT_PAGE = paginate_statement(
    select(*(getattr(Notification, name) for name in InboxEntry.model_fields)).where(IS_OWN),
    Notification.created_at,
    Notification.id,
)
COUNT_UNREAD = select(func.count()).where(IS_OWN, IS_UNREAD)


async def load_inbox_page(executor: Executor, *, person_id: UUID, cursor: str | None) -> InboxPage:
    rows = await executor.execute(SELECT_PAGE, {"owner_id": person_id, **decode_cursor(cursor)})
    entries = [InboxEntry.model_validate(row) for row in rows]
    items, next_cursor = split_page(entries, attrgetter("created_at", "id"))
    return InboxPage(items=items, next_cursor=next_cursor)


async def count_unread(executor: Executor, *, person_id: UUID) -> int:
    return (await executor.execute(COUNT_UNREAD, {"owner_id": person_id})).scalar_one()


async def get_own_notification(
    session: AsyncSession, *, person_id: UUID, notification_id: UUID
) -> Notification:
    notification = await session.get(Notification, notification_id)
    if notification is None or notification.person_id != person_id:
        raise NotFoundError(f"Notification {notification_id} does not exist")
    return notification


async def mark_read(session: AsyncSession, *, person_id: UUID, notification_id: UUID) -> None:
    notification = await get_own_notification(
        session, person_id=person_id, notification_id=notification_id
    )
    notification.read_at = notification.read_at or get_current_time()


async def mark_read_through(
    session: AsyncSession, *, person_id: UUID, notification_id: UUID
) -> None:
    """Mark `notification_id` and the older entries. Newer ones were not on the user's screen."""
    newest = await get_own_notification(
        session, person_id=person_id, notification_id=notification_id
    )
    await session.execute(
        update(Notification)
        .where(
            Notification.person_id == person_id,
            Notification.created_at <= newest.created_at,
            IS_UNREAD,
        )
        .values(read_at=get_current_time())
    )

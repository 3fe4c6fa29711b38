from uuid import UUID

from fastapi import APIRouter, WebSocket

from amparo.database import ReadConnection, Transaction
from amparo.errors import ApiError
from amparo.notifications import inbox
from amparo.notifications.schemas import InboxPage, LiveProtocol, UnreadCount
from amparo.notifications.sockets import serve_socket
from amparo.pagination import Cursor
from amparo.sessions.dependencies import CurrentCaller, ReadingCaller

router = APIRouter(tags=["notifications"])


class UpgradeRequiredError(ApiError):
    status = 426
    code = "upgrade_required"


@router.get("/notifications")
async def list_notifications(
    caller: ReadingCaller, connection: ReadConnection, cursor: Cursor = None
) -> InboxPage:
    return await inbox.load_inbox_page(connection, person_id=caller.user_id, cursor=cursor)


@router.get("/notifications/unread-count")
async def count_unread_notifications(
    caller: ReadingCaller, connection: ReadConnection
) -> UnreadCount:
    return UnreadCount(count=await inbox.count_unread(connection, person_id=caller.user_id))


@router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(
    caller: CurrentCaller, session: Transaction, notification_id: UUID
) -> None:
    await inbox.mark_read(session, person_id=caller.user_id, notification_id=notification_id)


@router.post("/notifications/{notification_id}/read-through", status_code=204)
async def mark_notifications_read_through(
    caller: CurrentCaller, session: Transaction, notification_id: UUID
) -> None:
    """Mark this notification and every older one as read."""
    await inbox.mark_read_through(
        session, person_id=caller.user_id, notification_id=notification_id
    )


@router.websocket("/live")
async def stream_live_updates(socket: WebSocket) -> None:
    await serve_socket(socket)


@router.get(
    "/live",
    status_code=426,
    response_model=None,
    response_description="The request was not a WebSocket handshake",
    responses={"1XX": {"model": LiveProtocol, "description": "The WebSocket is open"}},
)
async def require_live_upgrade() -> None:
    """The WebSocket for live updates. OpenAPI describes it as the HTTP request that opens it."""
    raise UpgradeRequiredError("/live accepts only a WebSocket handshake")

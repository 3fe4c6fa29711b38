from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from amparo.notifications.models import NotificationKind
from amparo.pagination import Page
from amparo.requests.models import RequestStatus
from amparo.schemas import RequestModel, ResponseModel


class InboxEntry(ResponseModel):
    id: UUID
    kind: NotificationKind
    subject_id: UUID = Field(
        description="An ombudsman message for `ombudsman_answered`, otherwise a request"
    )
    protocol: str
    status: RequestStatus | None
    created_at: datetime
    read_at: datetime | None


class InboxPage(Page[InboxEntry]):
    pass


class UnreadCount(ResponseModel):
    count: int


class LiveAuthentication(RequestModel):
    """The client's first and only message."""

    type: Literal["authenticate"]
    token: str


class LiveNotification(ResponseModel):
    type: Literal["notification"] = "notification"
    notification: InboxEntry


class LiveSignal(ResponseModel):
    """`ready` follows authentication. `refetch` means that notifications may have been missed."""

    type: Literal["ready", "refetch", "heartbeat", "session_ended"]


LiveMessage = LiveNotification | LiveSignal


class LiveProtocol(ResponseModel):
    """The JSON text messages of the WebSocket, by sender."""

    client: LiveAuthentication
    server: LiveMessage


class Publication(ResponseModel):
    """The payload of a NOTIFY."""

    person_id: UUID
    notification: InboxEntry

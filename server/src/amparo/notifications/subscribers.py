"""The authenticated sockets of this process, by user."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from amparo.notifications.schemas import LiveMessage, LiveSignal
from amparo.sessions.service import Caller

MAX_QUEUED_MESSAGES = 50


class Subscriber:
    def __init__(self, session_id: UUID) -> None:
        self.session_id = session_id
        self.messages: asyncio.Queue[LiveMessage] = asyncio.Queue(MAX_QUEUED_MESSAGES)

    def enqueue_message(self, message: LiveMessage) -> None:
        """Queue `message`. The backlog of a client that does not keep up becomes one `refetch`."""
        if self.messages.full():
            while not self.messages.empty():
                self.messages.get_nowait()
            self.messages.put_nowait(LiveSignal(type="refetch"))
        self.messages.put_nowait(message)


class SubscriberRegistry:
    def __init__(self) -> None:
        self._subscribers_by_user: dict[UUID, set[Subscriber]] = {}

    @contextmanager
    def subscribe(self, caller: Caller) -> Iterator[Subscriber]:
        subscriber = Subscriber(caller.session_id)
        subscribers = self._subscribers_by_user.setdefault(caller.user_id, set())
        subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            subscribers.remove(subscriber)
            if not subscribers:
                del self._subscribers_by_user[caller.user_id]

    def list_subscribers(self) -> list[Subscriber]:
        return [each for group in self._subscribers_by_user.values() for each in group]

    def send_to_user(self, user_id: UUID, message: LiveMessage) -> None:
        for subscriber in self._subscribers_by_user.get(user_id, ()):
            subscriber.enqueue_message(message)

    def send_to_all(self, message: LiveMessage) -> None:
        for subscriber in self.list_subscribers():
            subscriber.enqueue_message(message)


registry = SubscriberRegistry()

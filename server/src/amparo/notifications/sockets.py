"""One live-update socket, from its handshake to its close. It holds no database connection."""

import asyncio
from contextlib import suppress
from enum import IntEnum
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from starlette.websockets import WebSocketState

from amparo.database import database
from amparo.errors import UnauthenticatedError
from amparo.logs import log_exception
from amparo.notifications.schemas import LiveAuthentication, LiveMessage, LiveSignal
from amparo.notifications.subscribers import Subscriber, registry
from amparo.sessions.service import Caller, decode_session_id, load_caller

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
HEARTBEAT_INTERVAL_SECONDS = 25.0
MAX_MESSAGE_LENGTH = 2048


class CloseCode(IntEnum):
    POLICY_VIOLATION = 1008
    MESSAGE_TOO_BIG = 1009
    TRY_AGAIN_LATER = 1013
    SESSION_ENDED = 4401
    AUTHENTICATION_TIMEOUT = 4408


async def send_message(socket: WebSocket, message: LiveMessage) -> None:
    await socket.send_text(message.model_dump_json(by_alias=True))


async def check_session(session_id: UUID) -> Caller:
    async with database.connect() as connection:
        return await load_caller(connection, session_id=session_id)


async def receive_client_text(socket: WebSocket) -> str:
    """Return the next message's text, which is empty for a binary message."""
    event = await socket.receive()
    if event["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(event["code"])
    return event.get("text") or ""


async def take_next_message(subscriber: Subscriber) -> LiveMessage:
    try:
        async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
            return await subscriber.messages.get()
    except TimeoutError:
        # React Native hides ping frames, so only a message shows the app that the link is alive.
        return LiveSignal(type="heartbeat")


async def forward_messages(socket: WebSocket, subscriber: Subscriber) -> None:
    await send_message(socket, LiveSignal(type="ready"))
    while True:
        message = await take_next_message(subscriber)
        if message.type == "session_ended":
            raise UnauthenticatedError("Session has ended")
        if message.type == "notification":
            # The session may have been revoked since the last periodic check.
            await check_session(subscriber.session_id)
        await send_message(socket, message)


async def stream_messages(socket: WebSocket, caller: Caller) -> None:
    """Forward the caller's messages. Return only if the client sends a second message."""
    with registry.subscribe(caller) as subscriber:
        tasks = (
            asyncio.create_task(forward_messages(socket, subscriber)),
            asyncio.create_task(receive_client_text(socket)),
        )
        try:
            finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        finally:
            for task in tasks:
                task.cancel()
        await asyncio.gather(*finished_tasks)


async def run_protocol(socket: WebSocket) -> CloseCode:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            text = await receive_client_text(socket)
    except TimeoutError:
        return CloseCode.AUTHENTICATION_TIMEOUT
    if len(text) > MAX_MESSAGE_LENGTH:
        return CloseCode.MESSAGE_TOO_BIG
    try:
        token = LiveAuthentication.model_validate_json(text).token
    except ValidationError:
        return CloseCode.POLICY_VIOLATION

    try:
        await stream_messages(socket, await check_session(decode_session_id(token)))
    except UnauthenticatedError:
        await send_message(socket, LiveSignal(type="session_ended"))
        return CloseCode.SESSION_ENDED
    return CloseCode.POLICY_VIOLATION


async def serve_socket(socket: WebSocket) -> None:
    await socket.accept()
    try:
        close_code = await run_protocol(socket)
    except WebSocketDisconnect:
        return
    except Exception as error:
        log_exception("socket_failed", error)
        close_code = CloseCode.TRY_AGAIN_LATER
    if socket.client_state is WebSocketState.CONNECTED:
        with suppress(WebSocketDisconnect):
            await socket.close(close_code)

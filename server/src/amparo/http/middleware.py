"""Plain ASGI middleware. BaseHTTPMiddleware would nearly double the CPU cost of a read."""

import secrets
import time

import structlog
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from amparo.http.problems import render_unexpected_error

MAX_JSON_BYTES = 1024 * 1024
MAX_PHOTO_BYTES = 5 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
BODY_LIMITS_BY_PATH = {"/uploads": MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES}

logger = structlog.get_logger()


def get_route_template(scope: Scope) -> str | None:
    """Return the matched route's template. The path and the query may identify a person."""
    template: str | None = getattr(scope.get("route"), "path", None)
    # A route's own path lacks the prefix of the router that includes it.
    if template and scope["path"].startswith("/operator/"):
        return f"/operator{template}"
    return template


class RequestLogMiddleware:
    """Gives a request an id, logs its outcome, and answers for an unexpected exception."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                headers = [*message["headers"], (b"x-request-id", request_id.encode())]
                if all(name != b"cache-control" for name, _ in headers):
                    headers.append((b"cache-control", b"no-store"))
                message["headers"] = headers
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as error:
            response = render_unexpected_error(error)
            if status is None:
                await response(scope, receive, send_with_headers)

        logger.info(
            "request",
            method=scope["method"],
            route=get_route_template(scope),
            status=status,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )


class BodyLimitMiddleware:
    """Stops reading a body at its limit. Starlette's own answers in plain text, not a problem."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_limit = BODY_LIMITS_BY_PATH.get(scope.get("path", ""), MAX_JSON_BYTES)
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > byte_limit:
                raise HTTPException(413, f"Request body exceeds {byte_limit} bytes")
            return message

        await self.app(scope, receive_within_limit, send)

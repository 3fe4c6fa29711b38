import asyncio
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Request, Response
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect
from starlette.types import Message

from amparo.database import ReadConnection
from amparo.errors import (
    FieldError,
    InvalidFieldsError,
    MalformedRequestError,
    PayloadTooLargeError,
)
from amparo.http.middleware import MAX_PHOTO_BYTES
from amparo.schemas import FieldErrorCode
from amparo.sessions.dependencies import CurrentCaller, ReadingCaller
from amparo.throttling.service import Throttle
from amparo.uploads.images import sanitize_photo
from amparo.uploads.schemas import UploadReceipt
from amparo.uploads.service import check_upload_owner, store_upload
from amparo.uploads.storage import PHOTO_RESPONSES, build_photo_response

UPLOAD_THROTTLE = Throttle("upload", 200, timedelta(hours=1))

# The body is declared by hand: FastAPI reads an UploadFile parameter before it authenticates.
PHOTO_FORM_SCHEMA = {
    "type": "object",
    "properties": {"file": {"type": "string", "format": "binary"}},
    "required": ["file"],
}
PHOTO_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": PHOTO_FORM_SCHEMA}},
}

router = APIRouter(tags=["uploads"])
chunk_lock = asyncio.Lock()


def pace_request_body(request: Request) -> Request:
    """Let the process parse one chunk of all its uploads in each event loop iteration.

    Otherwise every iteration parses a chunk of each upload, and a burst delays all other requests.
    The lock is not held while a chunk is awaited, so a slow client delays nobody.
    """

    async def receive_chunk() -> Message:
        message = await request.receive()
        async with chunk_lock:
            await asyncio.sleep(0)
        return message

    return Request(request.scope, receive_chunk)


async def receive_photo(request: Request) -> bytes:
    """Return the sanitised content of the multipart field `file`."""
    try:
        async with request.form(max_files=1, max_fields=1) as form:
            file = form.get("file")
            if not isinstance(file, UploadFile):
                message = "Multipart body must have a file part with this name"
                raise InvalidFieldsError(
                    FieldError(field="file", code=FieldErrorCode.REQUIRED, message=message)
                )
            if file.size and file.size > MAX_PHOTO_BYTES:
                raise PayloadTooLargeError(f"file exceeds {MAX_PHOTO_BYTES} bytes")
            return await sanitize_photo(file.file)
    except ClientDisconnect as error:
        raise MalformedRequestError("Connection closed before the end of the body") from error


@router.post("/uploads", status_code=201, openapi_extra={"requestBody": PHOTO_REQUEST_BODY})
async def create_upload(
    caller: CurrentCaller,
    request: Request,
    idempotency_key: Annotated[UUID, Header(alias="Idempotency-Key")],
) -> UploadReceipt:
    """Store one JPEG or PNG photo of up to 5 MB, for a request to name within a day."""
    await UPLOAD_THROTTLE.count_attempt(str(caller.user_id))
    content = await receive_photo(pace_request_body(request))
    return await store_upload(
        person_id=caller.user_id, idempotency_key=idempotency_key, content=content
    )


@router.get("/uploads/{upload_id}", response_class=Response, responses=PHOTO_RESPONSES)
async def get_upload(
    caller: ReadingCaller, connection: ReadConnection, upload_id: UUID
) -> Response:
    await check_upload_owner(connection, upload_id=upload_id, person_id=caller.user_id)
    return await build_photo_response(upload_id)

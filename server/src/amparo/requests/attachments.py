"""A request's photos: those of its form, and those sent later."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.catalogue.fields import MAX_PHOTO_COUNT, FormField
from amparo.clock import get_current_time
from amparo.errors import ApiError, FieldError, InvalidFieldsError
from amparo.requests.models import (
    CLOSED_STATUSES,
    EventAuthor,
    EventKind,
    RequestAttachment,
    RequestStatus,
    ServiceRequest,
)
from amparo.requests.schemas import DocumentSubmission
from amparo.requests.transitions import add_request_event, lock_request, move_request
from amparo.schemas import FieldErrorCode
from amparo.uploads.service import claim_uploads


class TooManyPhotosError(ApiError):
    status = 409
    code = "too_many_photos"


class RequestClosedError(ApiError):
    status = 409
    code = "request_closed"


def check_photo_count(photo_count: int) -> None:
    if photo_count > MAX_PHOTO_COUNT:
        raise TooManyPhotosError(
            f"A request has at most {MAX_PHOTO_COUNT} photos; this would give it {photo_count}"
        )


async def attach_form_photos(
    session: AsyncSession,
    *,
    request: ServiceRequest,
    fields: Sequence[FormField],
    photos: Mapping[str, list[UUID]],
) -> None:
    upload_ids_by_field = {
        f"photos.{key}.{index}": upload_id
        for key, upload_ids in photos.items()
        for index, upload_id in enumerate(upload_ids)
    }
    check_photo_count(len(upload_ids_by_field))
    await claim_uploads(
        session, person_id=request.person_id, upload_ids_by_field=upload_ids_by_field
    )
    session.add_all(
        RequestAttachment(
            request_id=request.id, upload_id=upload_id, field_key=field.key, label=field.label
        )
        for field in fields
        for upload_id in photos.get(field.key, [])
    )


def check_replacement(
    request: ServiceRequest, documents: DocumentSubmission, current_ids: set[UUID]
) -> None:
    replaced_ids = set(documents.replaced_upload_ids)
    if replaced_ids and request.status is not RequestStatus.PENDING_REQUIREMENT:
        code, message = FieldErrorCode.NOT_ALLOWED, "Only an answer to a requirement replaces"
    elif len(replaced_ids) > len(documents.upload_ids):
        code, message = FieldErrorCode.TOO_LONG, "List is longer than uploadIds"
    elif not replaced_ids <= current_ids:
        code, message = FieldErrorCode.INVALID, "An id is not a current photo of the request"
    else:
        return
    raise InvalidFieldsError(FieldError(field="replacedUploadIds", code=code, message=message))


async def send_documents(
    session: AsyncSession, *, request_id: UUID, person_id: UUID, documents: DocumentSubmission
) -> UUID:
    """Attach photos to an open request, answer its requirement, and return the event's id."""
    request = await lock_request(session, request_id=request_id, owner_id=person_id)
    if request.status in CLOSED_STATUSES:
        raise RequestClosedError(f"Request {request_id} is {request.status}")

    current_attachments = {
        attachment.upload_id: attachment
        for attachment in await session.scalars(
            select(RequestAttachment).where(
                RequestAttachment.request_id == request_id, RequestAttachment.replaced_at.is_(None)
            )
        )
    }
    check_replacement(request, documents, set(current_attachments))
    for upload_id in set(documents.replaced_upload_ids):
        current_attachments.pop(upload_id).replaced_at = get_current_time()
    check_photo_count(len(current_attachments) + len(documents.upload_ids))

    upload_ids_by_field = {
        f"uploadIds.{index}": upload_id for index, upload_id in enumerate(documents.upload_ids)
    }
    await claim_uploads(session, person_id=person_id, upload_ids_by_field=upload_ids_by_field)
    session.add_all(
        RequestAttachment(request_id=request_id, upload_id=upload_id)
        for upload_id in documents.upload_ids
    )
    event = await add_request_event(
        session,
        request=request,
        kind=EventKind.DOCUMENTS_SENT,
        author=EventAuthor.USER,
        message=documents.note or None,
    )
    if request.status is RequestStatus.PENDING_REQUIREMENT:
        await move_request(
            session, request=request, status=RequestStatus.IN_ANALYSIS, author=EventAuthor.USER
        )
    return event.id

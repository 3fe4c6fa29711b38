from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import bindparam, case, delete, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.clock import get_current_time
from amparo.database import Executor, database
from amparo.errors import ApiError, FieldError, NotFoundError
from amparo.schemas import FieldErrorCode
from amparo.uploads.models import Upload
from amparo.uploads.schemas import UploadReceipt
from amparo.uploads.storage import delete_photos, write_photo

UNUSED_UPLOAD_LIFETIME = timedelta(days=1)
PURGE_BATCH_SIZE = 200

READABLE_UPLOAD = select(Upload.id).where(
    Upload.id == bindparam("upload_id"),
    Upload.person_id == bindparam("person_id"),
    or_(Upload.attached, Upload.expires_at > bindparam("now")),
)


class UploadUnavailableError(ApiError):
    """`fieldErrors` names each photo that the app must upload again."""

    status = 409
    code = "upload_unavailable"


async def store_upload(*, person_id: UUID, idempotency_key: UUID, content: bytes) -> UploadReceipt:
    """Store a sanitised photo. A repeated key returns the first upload, renewed if it expired.

    The row commits before the file is written. No connection is held during disk writes, and
    every file has a row through which it is purged. The id is returned only after both.
    """
    now = get_current_time()
    expires_at = now + UNUSED_UPLOAD_LIFETIME
    renewed_expiry = case((Upload.expires_at <= now, expires_at), else_=Upload.expires_at)
    statement = (
        insert(Upload)
        .values(person_id=person_id, idempotency_key=idempotency_key, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=[Upload.person_id, Upload.idempotency_key],
            set_={"expires_at": renewed_expiry},
        )
        .returning(Upload.id, Upload.expires_at)
    )
    async with database.connect() as connection:
        receipt = UploadReceipt.model_validate((await connection.execute(statement)).one())
    await run_in_threadpool(write_photo, receipt.id, content)
    return receipt


async def check_upload_owner(executor: Executor, *, upload_id: UUID, person_id: UUID) -> None:
    parameters = {"upload_id": upload_id, "person_id": person_id, "now": get_current_time()}
    if await executor.scalar(READABLE_UPLOAD, parameters) is None:
        raise NotFoundError(f"Upload {upload_id} does not exist")


async def claim_uploads(
    session: AsyncSession, *, person_id: UUID, upload_ids_by_field: Mapping[str, UUID]
) -> None:
    """Mark the person's unused uploads as attached. Each upload can be claimed once."""
    claimed_ids = set(
        await session.scalars(
            update(Upload)
            .where(
                Upload.id.in_(upload_ids_by_field.values()),
                Upload.person_id == person_id,
                ~Upload.attached,
                Upload.expires_at > get_current_time(),
            )
            .values(attached=True)
            .returning(Upload.id)
        )
    )
    field_errors = []
    for field, upload_id in upload_ids_by_field.items():
        if upload_id in claimed_ids:
            claimed_ids.remove(upload_id)  # A second mention of the id is refused.
        else:
            message = f"Upload {upload_id} is unknown, expired or already attached"
            field_errors.append(
                FieldError(field=field, code=FieldErrorCode.INVALID, message=message)
            )
    if field_errors:
        raise UploadUnavailableError("An upload is unavailable", field_errors=field_errors)


async def purge_unused_uploads(session: AsyncSession) -> int:
    """Delete one batch of expired, unattached uploads with their files, and return its size."""
    batch = (
        select(Upload.id)
        .where(~Upload.attached, Upload.expires_at < get_current_time())
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    result = await session.scalars(delete(Upload).where(Upload.id.in_(batch)).returning(Upload.id))
    upload_ids = result.all()
    await run_in_threadpool(delete_photos, upload_ids)
    return len(upload_ids)

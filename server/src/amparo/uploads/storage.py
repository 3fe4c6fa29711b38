"""The photo directory. An OSError from this module reaches the client as a 503."""

import os
import secrets
from collections.abc import Iterable
from pathlib import Path
from typing import Any
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from amparo.settings import get_settings

PHOTO_MEDIA_TYPE = "image/jpeg"
PHOTO_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {PHOTO_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
}


def get_photo_path(upload_id: UUID) -> Path:
    """Spread the files over 4,096 subdirectories."""
    return get_settings().photo_directory / upload_id.hex[:3] / f"{upload_id}.jpg"


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def write_file_atomically(path: Path, content: bytes) -> None:
    temporary_path = path.with_suffix(f".{secrets.token_hex(8)}.tmp")
    try:
        temporary_path.touch(mode=0o640)
        with temporary_path.open("wb") as temporary_file:
            temporary_file.write(content)
            temporary_file.flush()
            os.fsync(temporary_file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def write_photo(upload_id: UUID, content: bytes) -> None:
    """Make the photo durable. An existing photo is kept, so a retry cannot change a document."""
    path = get_photo_path(upload_id)
    path.parent.mkdir(parents=True, exist_ok=True)
    if not path.exists():
        write_file_atomically(path, content)
    sync_directory(path.parent)
    sync_directory(path.parent.parent)


def delete_photos(upload_ids: Iterable[UUID]) -> None:
    """Delete each photo, and any temporary file that a killed process left for it."""
    for upload_id in upload_ids:
        for path in get_photo_path(upload_id).parent.glob(f"{upload_id}.*"):
            path.unlink(missing_ok=True)


async def build_photo_response(upload_id: UUID) -> FileResponse:
    path = get_photo_path(upload_id)
    file_status = await run_in_threadpool(path.stat)
    return FileResponse(path, media_type=PHOTO_MEDIA_TYPE, stat_result=file_status)

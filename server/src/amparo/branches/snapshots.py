"""Responses that are the same for every caller, kept serialised and compressed in each process."""

import asyncio
import gzip
import hashlib
from collections.abc import Awaitable, Callable, Hashable, Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from fastapi import Request, Response
from pydantic import BaseModel
from pydantic_core import to_json
from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.branches.models import Dataset, DatasetVersion
from amparo.database import Executor

SELECT_VERSION = select(DatasetVersion.version).where(
    DatasetVersion.dataset == bindparam("dataset")
)


async def load_dataset_version(executor: Executor, *, dataset: Dataset) -> UUID | None:
    version: UUID | None = await executor.scalar(SELECT_VERSION, {"dataset": dataset})
    return version


async def renew_dataset_version(session: AsyncSession, *, dataset: Dataset) -> None:
    version = uuid4()
    await session.execute(
        insert(DatasetVersion)
        .values(dataset=dataset, version=version)
        .on_conflict_do_update(index_elements=[DatasetVersion.dataset], set_={"version": version})
    )


@dataclass(frozen=True)
class Snapshot:
    version: Hashable
    etag: str
    body: bytes
    compressed_body: bytes

    def build_response(self, request: Request) -> Response:
        headers = {
            # Weak, because the plain and the compressed body share it.
            "ETag": f"W/{self.etag}",
            "Cache-Control": "private, no-cache",
            "Vary": "Accept-Encoding",
        }
        if self.etag in request.headers.get("If-None-Match", ""):
            return Response(status_code=304, headers=headers)
        if "gzip" in request.headers.get("Accept-Encoding", ""):
            headers["Content-Encoding"] = "gzip"
            return Response(self.compressed_body, headers=headers, media_type="application/json")
        return Response(self.body, headers=headers, media_type="application/json")


class SnapshotCache:
    """Holds the snapshot of one list."""

    def __init__(self) -> None:
        self._snapshot: Snapshot | None = None
        self._lock = asyncio.Lock()

    async def get_snapshot(
        self, *, version: Hashable, load_items: Callable[[], Awaitable[Sequence[BaseModel]]]
    ) -> Snapshot:
        """Call `load_items` only if `version` differs. Concurrent callers share one rebuild."""
        async with self._lock:
            if self._snapshot is None or self._snapshot.version != version:
                body = to_json(await load_items(), by_alias=True)
                etag = f'"{hashlib.sha256(body).hexdigest()[:32]}"'
                self._snapshot = Snapshot(version, etag, body, gzip.compress(body, compresslevel=6))
            return self._snapshot

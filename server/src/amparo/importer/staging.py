"""A temporary table that sorts a file's rows by key, so that memory does not grow with the file."""

import pickle
from collections.abc import AsyncIterator, Sequence
from typing import Any, NamedTuple

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

BATCH_SIZE = 1000

CREATE_TABLE = text(
    'CREATE TEMPORARY TABLE import_rows (key text COLLATE "C", line_number bigint, payload bytea)'
    " ON COMMIT DROP"
)
INSERT_ROWS = text(
    "INSERT INTO import_rows SELECT * FROM unnest("
    "CAST(:keys AS text[]), CAST(:line_numbers AS bigint[]), CAST(:payloads AS bytea[]))"
)
SELECT_ROWS = text("SELECT key, line_number, payload FROM import_rows ORDER BY key, line_number")


class StagedRow(NamedTuple):
    key: str
    line_number: int
    record: Any
    """Validated. It is stored as a pickle, in a table that only this connection can reach."""


async def create_staging_table(session: AsyncSession) -> None:
    await session.execute(CREATE_TABLE)


async def stage_rows(session: AsyncSession, rows: Sequence[StagedRow]) -> None:
    await session.execute(
        INSERT_ROWS,
        {
            "keys": [row.key for row in rows],
            "line_numbers": [row.line_number for row in rows],
            "payloads": [pickle.dumps(row.record) for row in rows],
        },
    )


async def iterate_staged_rows(session: AsyncSession) -> AsyncIterator[StagedRow]:
    """Yield the rows by key, and the rows of one key in the file's order."""
    result = await session.stream(SELECT_ROWS, execution_options={"yield_per": BATCH_SIZE})
    async for partition in result.partitions(BATCH_SIZE):
        for key, line_number, payload in partition:
            yield StagedRow(key, line_number, pickle.loads(payload))

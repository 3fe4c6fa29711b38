"""Imports a file in two passes: validate and stage every row, then write them in key order."""

from collections.abc import AsyncIterator, Callable, Iterable
from pathlib import Path
from typing import Any, NamedTuple

from pydantic.alias_generators import to_snake
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.errors import InvalidFieldsError
from amparo.importer.errors import ErrorCollector, InvalidFileError, describe_cell_error
from amparo.importer.kinds import ImportKind, PeriodDeletion
from amparo.importer.reader import Header, find_header, iterate_rows, open_text
from amparo.importer.staging import (
    BATCH_SIZE,
    StagedRow,
    create_staging_table,
    iterate_staged_rows,
    stage_rows,
)
from amparo.importer.validation import get_header_name, validate_line

PROGRESS_ROW_INTERVAL = 20_000

ProgressReporter = Callable[[str], None]


class ImportResult(NamedTuple):
    row_count: int
    changed_count: int


async def import_file(
    session: AsyncSession, *, kind: ImportKind[Any], path: Path, report_progress: ProgressReporter
) -> ImportResult:
    """Raises InvalidFileError, possibly after some writes: the caller must then roll back."""
    with open_text(path) as file:
        header = find_header(file, kind.columns)
        if header.unknown_names:
            report_progress(f"Ignoring the columns {header.unknown_names}")
        file_import = FileImport(session, kind, header, report_progress)
        await file_import.stage_lines(iterate_rows(file, header.delimiter, header.line_number + 1))
    changed_count = await file_import.write_staged_rows()
    return ImportResult(file_import.row_count, changed_count)


class FileImport:
    def __init__(
        self,
        session: AsyncSession,
        kind: ImportKind[Any],
        header: Header,
        report_progress: ProgressReporter,
    ) -> None:
        self.row_count = 0
        self._session = session
        self._kind = kind
        self._header = header
        self._report_progress = report_progress
        self._errors = ErrorCollector()

    async def stage_lines(self, lines: Iterable[tuple[int, list[str]]]) -> None:
        await create_staging_table(self._session)
        batch = []
        for line_number, cells in lines:
            try:
                key, record = validate_line(self._kind, self._header, line_number, cells)
                batch.append(StagedRow(key, line_number, record))
            except InvalidFileError as error:
                self._errors.add_errors(*error.messages)
            if len(batch) == BATCH_SIZE:
                await stage_rows(self._session, batch)
                batch = []
            self.row_count += 1
            if self.row_count % PROGRESS_ROW_INTERVAL == 0:
                self._report_progress(f"Checked {self.row_count:,} rows")
        self._errors.raise_errors()
        await stage_rows(self._session, batch)

    async def write_staged_rows(self) -> int:
        changed_count = 0
        async for batch in self._iterate_batches():
            changed_count += await self._write_batch(batch)
        self._errors.raise_errors()
        return changed_count

    async def _iterate_batches(self) -> AsyncIterator[list[StagedRow]]:
        """Yield batches that end between keys, so that no group is split."""
        batch: list[StagedRow] = []
        read_count = 0
        async for row in iterate_staged_rows(self._session):
            repeats_key = bool(batch) and row.key == batch[-1].key
            if len(batch) >= BATCH_SIZE and not repeats_key:
                yield batch
                batch = []
            if repeats_key and not self._kind.is_grouped:
                self._check_duplicate(row, first_row=batch[-1])
            else:
                batch.append(row)
            read_count += 1
            if read_count % PROGRESS_ROW_INTERVAL == 0:
                self._report_progress(f"Writing row {read_count:,} of {self.row_count:,}")
        yield batch

    def _check_duplicate(self, row: StagedRow, *, first_row: StagedRow) -> None:
        if row.record != first_row.record:
            reason = f"Line {first_row.line_number} has the same key with other values"
            self._add_error(row, field=self._kind.key_fields[0], reason=reason)

    async def _write_batch(self, batch: list[StagedRow]) -> int:
        # Deletions go last, so that an index among the upserted rows is also one into the batch.
        batch = sorted(batch, key=lambda row: isinstance(row.record, PeriodDeletion))
        try:
            return await self._kind.write_rows(self._session, [row.record for row in batch])
        except InvalidFieldsError as error:
            for field_error in error.extensions["field_errors"]:
                *_, index, field = field_error.field.split(".")
                self._add_error(
                    batch[int(index)], field=to_snake(field), reason=field_error.message
                )
            return 0

    def _add_error(self, row: StagedRow, *, field: str, reason: str) -> None:
        self._errors.add_errors(
            describe_cell_error(
                line_number=row.line_number,
                header=get_header_name(self._kind, self._header, field),
                value=getattr(row.record, field),
                reason=reason,
            )
        )

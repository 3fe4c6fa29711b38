"""`amparo import`."""

import hashlib
from functools import partial
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.importer.errors import InvalidFileError
from amparo.importer.kinds import KINDS, KindName
from amparo.importer.service import ImportResult, import_file
from amparo.operators.commands import run_operator_command

app = typer.Typer()
print_to_stderr = partial(typer.echo, err=True)


def compute_file_digest(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


@app.command("import")
def import_records(
    kind: KindName,
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A CSV file.")],
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Check and count everything, but save nothing.")
    ] = False,
) -> None:
    """Create or correct the agency's records from a file: all of its rows, or none."""
    if not file.is_file():
        raise typer.BadParameter("FILE is read more than once, so it cannot be a pipe")

    async def run_import(session: AsyncSession) -> ImportResult:
        result = await import_file(
            session, kind=KINDS[kind], path=file, report_progress=print_to_stderr
        )
        if dry_run:
            await session.rollback()
        return result

    record_keys = [typer.format_filename(file.name), compute_file_digest(file)]
    try:
        result = run_operator_command(f"import {kind}", run_import, record_keys=record_keys)
    except InvalidFileError as error:
        print_to_stderr("\n".join([*error.messages, "Nothing was imported."]))
        raise typer.Exit(1) from error
    outcome = "would change (dry run)" if dry_run else "changed"
    typer.echo(f"{kind}: {result.row_count:,} read, {result.changed_count:,} {outcome}.")

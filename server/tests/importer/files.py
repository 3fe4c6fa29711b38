from pathlib import Path
from tempfile import NamedTemporaryFile

import pytest
from sqlalchemy import select

from amparo.database import database
from amparo.importer.errors import InvalidFileError
from amparo.importer.kinds import KINDS
from amparo.importer.service import import_file

EXAMPLE_DIRECTORY = Path(__file__).parents[2] / "examples"


async def import_path(kind, path, report_progress=lambda _: None):
    async with database.begin() as session:
        return await import_file(
            session, kind=KINDS[kind], path=path, report_progress=report_progress
        )


async def import_examples(*kinds):
    return [await import_path(kind, EXAMPLE_DIRECTORY / f"{kind}.csv") for kind in kinds]


async def import_lines(kind, *lines, encoding="utf-8", newline="\n", **options):
    with NamedTemporaryFile() as file:
        file.write("".join(line + newline for line in lines).encode(encoding))
        file.flush()
        return await import_path(kind, Path(file.name), **options)


async def collect_errors(kind, *lines, **options):
    with pytest.raises(InvalidFileError) as error_info:
        await import_lines(kind, *lines, **options)
    return list(error_info.value.messages)


async def select_rows(*columns):
    async with database.connect() as connection:
        return [tuple(row) for row in await connection.execute(select(*columns).order_by(*columns))]

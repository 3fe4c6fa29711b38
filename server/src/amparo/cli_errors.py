"""Reports a failure of the command's environment in one line, without a traceback."""

from collections.abc import Iterator
from contextlib import contextmanager

import asyncpg
import typer
from sqlalchemy.exc import DBAPIError

from amparo.settings import SettingsError, get_settings

UNDEFINED_SCHEMA_SQLSTATES = {"42P01", "42703"}  # An unknown table, an unknown column.


def describe_error(error: BaseException) -> str:
    if isinstance(error, SettingsError) or getattr(error, "filename", None):
        return str(error)
    cause = error.orig if isinstance(error, DBAPIError) else error
    if getattr(cause, "sqlstate", None) in UNDEFINED_SCHEMA_SQLSTATES:
        return "The database schema is missing or out of date. Run: amparo migrate"
    url = get_settings().build_database_url("psycopg").set(drivername="postgresql", query={})
    reason = str(cause).partition("\n")[0] or type(cause).__name__
    return f"Database {url.render_as_string(hide_password=True)} failed: {reason}"


@contextmanager
def report_environment_errors() -> Iterator[None]:
    try:
        yield
    except BrokenPipeError:
        raise  # The reader of standard output has exited, which Typer handles.
    except (
        SettingsError,
        OSError,
        DBAPIError,
        asyncpg.PostgresError,
        asyncpg.InterfaceError,
    ) as error:
        typer.echo(f"Error: {describe_error(error)}", err=True)
        raise typer.Exit(1) from error

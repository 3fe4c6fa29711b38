"""The `amparo` command."""

import json
from pathlib import Path

import typer
from alembic import command
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.catalogue.defaults import load_default_services
from amparo.cli_errors import report_environment_errors
from amparo.http.openapi import build_openapi_document
from amparo.importer import commands as import_commands
from amparo.metadata import build_alembic_config
from amparo.operators import commands as key_commands
from amparo.operators.commands import run_operator_command
from amparo.requests import commands as request_commands
from amparo.retirement.defaults import load_default_rules
from amparo.routes import APP_ROUTERS, operator_router

app = typer.Typer(
    help="Operate an Amparo server.", no_args_is_help=True, pretty_exceptions_enable=False
)
app.add_typer(key_commands.app, name="keys")
app.add_typer(request_commands.app, name="requests")
app.add_typer(import_commands.app)


@app.callback()
def prepare_command(context: typer.Context) -> None:
    context.with_resource(report_environment_errors())


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database schema up to date."""
    command.upgrade(build_alembic_config(), "head")


@app.command("load-defaults")
def load_defaults() -> None:
    """Add the default services and retirement rules that are missing."""

    async def load_all(session: AsyncSession) -> None:
        await load_default_services(session)
        await load_default_rules(session)

    run_operator_command("load-defaults", load_all)


@app.command("export-openapi")
def export_openapi(output_directory: Path) -> None:
    """Write openapi.json and openapi.operator.json."""
    documents = {
        "openapi.json": build_openapi_document(title="Amparo API", routers=APP_ROUTERS),
        "openapi.operator.json": build_openapi_document(
            title="Amparo operator API", routers=[operator_router]
        ),
    }
    output_directory.mkdir(parents=True, exist_ok=True)
    for file_name, document in documents.items():
        text = json.dumps(document, indent=2, ensure_ascii=False)
        (output_directory / file_name).write_text(f"{text}\n", encoding="utf-8")

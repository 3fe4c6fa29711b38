"""`amparo keys`, and the audited transaction that every writing command uses."""

import getpass
import re
from collections.abc import Awaitable, Callable, Sequence

import typer
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.database import Result, run_in_transaction
from amparo.errors import ApiError
from amparo.operators.models import OperatorKey
from amparo.operators.service import create_operator_key, record_action, revoke_operator_key

# No colon, so that no key can pass for a `cli:` user in the audit trail.
KEY_NAME = re.compile(r"[\w.@-]{1,60}")

app = typer.Typer(help="Manage operators' API keys.", no_args_is_help=True)


def run_operator_command(
    action: str,
    operation: Callable[[AsyncSession], Awaitable[Result]],
    *,
    record_keys: Sequence[str] = (),
) -> Result:
    """Run `operation` in a transaction that records `action`. A domain error exits with 1."""

    async def run_audited(session: AsyncSession) -> Result:
        record_action(
            session,
            operator_name=f"cli:{getpass.getuser()}",
            action=action,
            record_keys=record_keys,
        )
        return await operation(session)

    try:
        return run_in_transaction(run_audited)
    except ApiError as error:
        typer.echo(f"Error: {error.detail}", err=True)
        raise typer.Exit(1) from error


@app.command("create")
def create_key(name: str) -> None:
    """Print a new API key. It cannot be shown again."""
    if not KEY_NAME.fullmatch(name):
        raise typer.BadParameter("NAME must have 1 to 60 letters, digits or characters of . _ @ -")
    key = run_operator_command(
        f"keys create {name}", lambda session: create_operator_key(session, name=name)
    )
    typer.echo(key)


@app.command("revoke")
def revoke_key(name: str) -> None:
    """Revoke an API key at once."""
    run_operator_command(
        f"keys revoke {name}", lambda session: revoke_operator_key(session, name=name)
    )


@app.command("list")
def list_keys() -> None:
    """List the keys' names and whether each is active."""
    statement = select(OperatorKey.name, OperatorKey.revoked_at).order_by(OperatorKey.name)
    for name, revoked_at in run_in_transaction(lambda session: session.execute(statement)):
        typer.echo(f"{name}\t{'revoked' if revoked_at else 'active'}")

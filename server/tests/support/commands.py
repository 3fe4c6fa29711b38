import asyncio

from typer.testing import CliRunner

from amparo.cli import app
from amparo.database import database


async def invoke_command(*arguments):
    """Run `amparo` in this process, and restore the engines that the command replaces."""
    engines = dict(vars(database))
    try:
        return await asyncio.to_thread(CliRunner().invoke, app, list(map(str, arguments)))
    finally:
        vars(database).update(engines)

"""Migrate the database, load the defaults and accept the operator key given as the argument."""

import typer
from sqlalchemy.dialects.postgresql import insert

from amparo.cli import load_defaults, migrate_database
from amparo.database import run_in_transaction
from amparo.hashing import hash_secret
from amparo.operators.models import OperatorKey


def prepare_database(operator_key: str) -> None:
    migrate_database()
    load_defaults()
    statement = (
        insert(OperatorKey)
        .values(name="development", key_hash=hash_secret(operator_key))
        .on_conflict_do_nothing()
    )
    run_in_transaction(lambda session: session.execute(statement))


if __name__ == "__main__":
    typer.run(prepare_database)

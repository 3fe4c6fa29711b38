from alembic import context
from sqlalchemy import NullPool, create_engine

from amparo.metadata import load_metadata
from amparo.settings import get_settings


def is_own_table(name: str | None, type_: str, _: object) -> bool:
    """Celery's PostgreSQL broker creates and owns the kombu_ tables."""
    return not (type_ == "table" and name is not None and name.startswith("kombu_"))


engine = create_engine(get_settings().build_database_url("psycopg"), poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection, target_metadata=load_metadata(), include_name=is_own_table)
    with context.begin_transaction():
        context.run_migrations()

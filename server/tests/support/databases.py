import os
import secrets
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url

# Read at import: the fixtures later point DATABASE_URL at the temporary database.
SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432"))


def build_url(database_name):
    url = SERVER_URL.set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database on the server of DATABASE_URL, and drop it afterwards."""
    name = f"amparo_test_{secrets.token_hex(6)}"
    with psycopg.connect(build_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        try:
            yield build_url(name)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")

from contextlib import asynccontextmanager

from sqlalchemy import select, text

from amparo.database import database

COUNT_LOCK_WAITERS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event = 'relation'"
)


async def load_ids(model):
    async with database.connect() as connection:
        return sorted(map(str, await connection.scalars(select(model.id))))


async def count_lock_waiters():
    async with database.connect() as connection:
        return await connection.scalar(COUNT_LOCK_WAITERS)


@asynccontextmanager
async def block_writes(model):
    """Hold a lock that stops a request at its first write to the table of `model`."""
    async with database.begin() as session:
        await session.execute(text("SET LOCAL idle_in_transaction_session_timeout = 0"))
        await session.execute(text(f"LOCK TABLE {model.__tablename__} IN SHARE MODE"))
        yield

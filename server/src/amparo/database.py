"""The connection pool, the ORM base class and the two ways to reach the database."""

import asyncio
import enum
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import AsyncExitStack, asynccontextmanager
from datetime import datetime
from decimal import Decimal
from typing import Annotated, Any, ClassVar, TypeVar
from uuid import UUID, uuid4

from fastapi import Depends
from sqlalchemy import DateTime, Enum, MetaData, NullPool, Numeric, Text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

from amparo.clock import get_current_time
from amparo.settings import get_settings

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 7

Result = TypeVar("Result")
Executor = AsyncConnection | AsyncSession
"""What a read needs. It may run on an autocommit connection or inside a write's transaction."""

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(14, 2),
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def build_connect_arguments(statement_timeout_seconds: int | None) -> dict[str, object]:
    if statement_timeout_seconds is None:
        return {"timeout": CONNECT_TIMEOUT_SECONDS}
    return {
        "timeout": CONNECT_TIMEOUT_SECONDS,
        # The driver enforces this one, so it also applies to a server that has stopped answering.
        "command_timeout": statement_timeout_seconds,
        # These release the locks of a transaction whose client a network partition has cut off.
        # Only the keepalives detect a partition in the middle of a statement's messages.
        "server_settings": {
            "idle_in_transaction_session_timeout": f"{2 * statement_timeout_seconds}s",
            "tcp_keepalives_idle": "30",
            "tcp_keepalives_interval": "5",
        },
    }


class Database:
    """The process's engines. They are available inside `open()`."""

    _autocommit_engine: AsyncEngine
    _transaction_engine: AsyncEngine
    _checkout_semaphore: asyncio.Semaphore

    @asynccontextmanager
    async def open(
        self, *, pooled: bool = True, statement_timeout_seconds: int | None = None
    ) -> AsyncIterator[None]:
        settings = get_settings()
        pool_options: dict[str, Any] = (
            {
                "pool_size": settings.database_pool_size,
                "max_overflow": 0,
                "pool_timeout": POOL_TIMEOUT_SECONDS,
            }
            if pooled
            else {"poolclass": NullPool}
        )
        engine = create_async_engine(
            settings.build_database_url("asyncpg"),
            isolation_level="AUTOCOMMIT",
            hide_parameters=True,
            connect_args=build_connect_arguments(statement_timeout_seconds),
            **pool_options,
        )
        self._autocommit_engine = engine
        self._transaction_engine = engine.execution_options(isolation_level="READ COMMITTED")
        self._checkout_semaphore = asyncio.Semaphore(settings.database_pool_size)
        try:
            yield
        finally:
            await engine.dispose()

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[AsyncConnection]:
        """Check out an autocommit connection, in order of arrival.

        The pool alone lets a new caller overtake the waiting ones, which then time out under load.
        """
        async with AsyncExitStack() as stack:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await stack.enter_async_context(self._checkout_semaphore)
                connection = await stack.enter_async_context(self._autocommit_engine.connect())
            yield connection

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        """Open a transaction that commits on exit. It checks out a connection on first use."""
        async with (
            AsyncSession(self._transaction_engine, expire_on_commit=False) as session,
            session.begin(),
        ):
            yield session


database = Database()


async def provide_read_connection() -> AsyncIterator[AsyncConnection]:
    async with database.connect() as connection:
        yield connection


async def provide_transaction() -> AsyncIterator[AsyncSession]:
    async with database.begin() as session:
        yield session


# scope="function" commits and releases the connection before the response is sent.
# Pair ReadConnection with ReadingCaller: CurrentCaller checks out a connection of its own, and
# waiting for one while holding another can deadlock the pool.
ReadConnection = Annotated[AsyncConnection, Depends(provide_read_connection, scope="function")]
Transaction = Annotated[AsyncSession, Depends(provide_transaction, scope="function")]


def run_with_database(
    operation: Callable[[], Awaitable[Result]], *, statement_timeout_seconds: int | None = None
) -> Result:
    """Run `operation` from synchronous code: a Celery task or a command."""

    async def run_operation() -> Result:
        async with database.open(pooled=False, statement_timeout_seconds=statement_timeout_seconds):
            return await operation()

    return asyncio.run(run_operation())


def run_in_transaction(
    operation: Callable[[AsyncSession], Awaitable[Result]],
    *,
    statement_timeout_seconds: int | None = None,
) -> Result:
    """Run `operation` in one transaction from synchronous code."""

    async def run_operation() -> Result:
        async with database.begin() as session:
            return await operation(session)

    return run_with_database(run_operation, statement_timeout_seconds=statement_timeout_seconds)

"""Deletes rows that have expired, one short transaction for each batch."""

from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import partial
from typing import Any

import structlog
from sqlalchemy import (
    Boolean,
    Column,
    ColumnElement,
    Integer,
    MetaData,
    Table,
    delete,
    func,
    select,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.clock import get_current_time
from amparo.database import Base, database
from amparo.idempotency.models import IdempotencyRecord
from amparo.identity.models import RegistrationCode, RegistrationToken
from amparo.password_reset.models import PasswordResetCode
from amparo.profile.models import EmailChangeCode
from amparo.sessions.models import DeviceCredential, UserSession
from amparo.throttling.models import ThrottleCounter
from amparo.uploads.service import purge_unused_uploads

BATCH_SIZE = 1000
# A phone keeps an unsent draft with its key, and may retry it long after the first attempt.
IDEMPOTENCY_LIFETIME = timedelta(days=90)

EXPIRING_MODELS: tuple[type[Base], ...] = (
    UserSession,
    DeviceCredential,
    RegistrationCode,
    RegistrationToken,
    PasswordResetCode,
    EmailChangeCode,
    ThrottleCounter,
)

# Celery's PostgreSQL broker creates this table, and only hides the messages that it delivered.
broker_messages = Table(
    "kombu_message", MetaData(), Column("id", Integer, primary_key=True), Column("visible", Boolean)
)

BatchPurge = Callable[[AsyncSession], Awaitable[int]]


async def delete_batch(
    session: AsyncSession, *, table: Table, condition: ColumnElement[Any]
) -> int:
    batch = (
        select(*table.primary_key)
        .where(condition)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    connection = await session.connection()
    result = await connection.execute(delete(table).where(tuple_(*table.primary_key).in_(batch)))
    return result.rowcount


async def purge_broker_messages(session: AsyncSession) -> int:
    if await session.scalar(select(func.to_regclass(broker_messages.name).is_(None))):
        return 0
    return await delete_batch(session, table=broker_messages, condition=~broker_messages.c.visible)


def build_purges() -> dict[str, BatchPurge]:
    now = get_current_time()
    conditions = {model: model.__table__.c.expires_at < now for model in EXPIRING_MODELS}
    conditions[IdempotencyRecord] = IdempotencyRecord.created_at < now - IDEMPOTENCY_LIFETIME
    return {
        **{
            model.__tablename__: partial(
                delete_batch, table=Base.metadata.tables[model.__tablename__], condition=condition
            )
            for model, condition in conditions.items()
        },
        broker_messages.name: purge_broker_messages,
        # Last, so that an unavailable photo directory delays no other purge.
        "uploads": purge_unused_uploads,
    }


async def repeat_purge(purge_batch: BatchPurge) -> int:
    deleted_count = 0
    while True:
        async with database.begin() as session:
            batch_count = await purge_batch(session)
        if batch_count == 0:
            return deleted_count
        deleted_count += batch_count


async def purge_expired_rows() -> None:
    deleted_counts = {name: await repeat_purge(purge) for name, purge in build_purges().items()}
    structlog.get_logger().info("purged", deleted_counts=deleted_counts)

"""Operators' API keys and the record of what each one did."""

import secrets
from collections.abc import Iterable

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.clock import get_current_time
from amparo.errors import ApiError, NotFoundError, UnauthenticatedError
from amparo.hashing import hash_secret
from amparo.operators.models import AuditEntry, OperatorKey
from amparo.operators.schemas import AuditFilters, AuditPage, AuditRecord
from amparo.pagination import decode_cursor, paginate_statement, split_page


class OperatorNameTakenError(ApiError):
    status = 409
    code = "operator_name_taken"


async def create_operator_key(session: AsyncSession, *, name: str) -> str:
    """Return a new key. Only its hash is stored."""
    key = f"amparo_{secrets.token_urlsafe(32)}"
    key_id = await session.scalar(
        insert(OperatorKey)
        .values(name=name, key_hash=hash_secret(key))
        .on_conflict_do_nothing()
        .returning(OperatorKey.id)
    )
    if key_id is None:
        raise OperatorNameTakenError(f"An operator key named {name!r} already exists")
    return key


async def revoke_operator_key(session: AsyncSession, *, name: str) -> None:
    key_id = await session.scalar(
        update(OperatorKey)
        .where(OperatorKey.name == name, OperatorKey.revoked_at.is_(None))
        .values(revoked_at=get_current_time())
        .returning(OperatorKey.id)
    )
    if key_id is None:
        raise NotFoundError(f"No active operator key is named {name!r}")


async def get_operator_name(session: AsyncSession, *, key: str) -> str:
    name = await session.scalar(
        select(OperatorKey.name).where(
            OperatorKey.key_hash == hash_secret(key), OperatorKey.revoked_at.is_(None)
        )
    )
    if name is None:
        raise UnauthenticatedError("Bearer token is not an active operator key")
    return name


def record_action(
    session: AsyncSession, *, operator_name: str, action: str, record_keys: Iterable[object] = ()
) -> AuditEntry:
    entry = AuditEntry(operator_name=operator_name, action=action, record_keys=[])
    entry.add_record_keys(record_keys)
    session.add(entry)
    return entry


async def load_audit_page(session: AsyncSession, *, filters: AuditFilters) -> AuditPage:
    statement = paginate_statement(select(AuditEntry.__table__), AuditEntry.at, AuditEntry.id)
    if filters.operator_name:
        statement = statement.where(AuditEntry.operator_name == filters.operator_name)
    if filters.record_key:
        statement = statement.where(AuditEntry.record_keys.contains([filters.record_key]))
    rows = await session.execute(statement, decode_cursor(filters.cursor))
    records = [AuditRecord.model_validate(row) for row in rows]
    items, next_cursor = split_page(records, lambda record: (record.at, record.id))
    return AuditPage(items=items, next_cursor=next_cursor)

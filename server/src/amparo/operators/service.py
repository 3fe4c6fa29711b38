"""Operators' API keys and the record of what each one did."""

import secrets

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.clock import get_current_time
from amparo.errors import ApiError, NotFoundError, UnauthenticatedError
from amparo.hashing import hash_secret
from amparo.operators.models import AuditEntry, OperatorKey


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


def record_action(session: AsyncSession, *, operator_name: str, action: str) -> None:
    session.add(AuditEntry(operator_name=operator_name, action=action))

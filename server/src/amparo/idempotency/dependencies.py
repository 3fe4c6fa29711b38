"""Makes a creating POST safe to repeat."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.database import Transaction
from amparo.idempotency.models import IdempotencyRecord
from amparo.sessions.dependencies import CurrentCaller


@dataclass(frozen=True)
class IdempotencyScope:
    session: AsyncSession
    user_id: UUID
    path: str
    key: UUID

    async def create_once(self, create_resource: Callable[[], Awaitable[UUID]]) -> UUID:
        """Return the id that `create_resource` gave for this key, calling it the first time only.

        A concurrent call with the same key waits on the row until the first one commits or fails.
        """
        record = (
            await self.session.scalars(
                insert(IdempotencyRecord)
                .values(user_id=self.user_id, path=self.path, key=self.key)
                .on_conflict_do_update(
                    index_elements=["user_id", "path", "key"], set_={"key": self.key}
                )
                .returning(IdempotencyRecord)
            )
        ).one()
        if record.resource_id is None:
            record.resource_id = await create_resource()
        await self.session.flush()
        return record.resource_id


async def provide_idempotency_scope(
    request: Request,
    caller: CurrentCaller,
    session: Transaction,
    key: Annotated[UUID, Header(alias="Idempotency-Key")],
) -> IdempotencyScope:
    return IdempotencyScope(session, caller.user_id, request.url.path, key)


Idempotency = Annotated[IdempotencyScope, Depends(provide_idempotency_scope, scope="function")]

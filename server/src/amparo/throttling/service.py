"""Fixed-window attempt limits, shared by all API processes."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert

from amparo.clock import get_current_time
from amparo.database import Executor, database
from amparo.errors import ThrottledError
from amparo.hashing import hash_secret
from amparo.throttling.models import ThrottleCounter


@dataclass(frozen=True)
class Throttle:
    name: str
    attempt_limit: int
    window: timedelta

    async def count_attempt(self, subject: str) -> None:
        """Count an attempt by `subject`, and raise ThrottledError beyond the limit.

        The count commits on a connection of its own, so it survives a failed request. Call this
        before the request's first query: holding two connections can deadlock the pool.
        """
        now = get_current_time()
        is_expired = ThrottleCounter.expires_at <= now
        statement = (
            insert(ThrottleCounter)
            .values(key_hash=self._hash_key(subject), attempt_count=1, expires_at=now + self.window)
            .on_conflict_do_update(
                index_elements=[ThrottleCounter.key_hash],
                set_={
                    "attempt_count": case((is_expired, 1), else_=ThrottleCounter.attempt_count + 1),
                    "expires_at": case(
                        (is_expired, now + self.window), else_=ThrottleCounter.expires_at
                    ),
                },
            )
            .returning(ThrottleCounter.attempt_count, ThrottleCounter.expires_at)
        )
        async with database.connect() as connection:
            attempt_count, expires_at = (await connection.execute(statement)).one()
        if attempt_count > self.attempt_limit:
            raise ThrottledError(
                f"More than {self.attempt_limit} attempts at {self.name}", unlock_at=expires_at
            )

    async def reset_attempts(self, executor: Executor, subject: str) -> None:
        await executor.execute(
            delete(ThrottleCounter).where(ThrottleCounter.key_hash == self._hash_key(subject))
        )

    def _hash_key(self, subject: str) -> str:
        return hash_secret(f"{self.name}:{subject}")


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]

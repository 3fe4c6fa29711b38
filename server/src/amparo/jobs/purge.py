"""Deletes rows that have expired."""

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.clock import get_current_time
from amparo.sessions.models import UserSession
from amparo.throttling.models import ThrottleCounter


async def purge_expired_rows(session: AsyncSession) -> None:
    now = get_current_time()
    for model in (UserSession, ThrottleCounter):
        await session.execute(delete(model).where(model.expires_at < now))

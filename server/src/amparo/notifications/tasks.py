from sqlalchemy.ext.asyncio import AsyncSession

from amparo.jobs.service import JobHandler

JOB_HANDLERS: dict[str, JobHandler] = {}


async def send_due_reminders(session: AsyncSession) -> None:
    raise NotImplementedError

"""The outbox: work that commits with a business transaction and is retried when it fails."""

from collections.abc import Awaitable, Callable, Mapping
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.clock import get_current_time
from amparo.database import database
from amparo.jobs.errors import PermanentJobError
from amparo.jobs.models import Job
from amparo.logs import log_exception

MAX_RETRY_DELAY_SECONDS = 300
MAX_JOB_AGE = timedelta(days=7)

JobHandler = Callable[..., Awaitable[None]]
"""Called as `handler(session, **arguments)`. It may run again after a crash."""


def enqueue_job(session: AsyncSession, name: str, **arguments: str) -> None:
    session.add(Job(name=name, arguments=arguments))


async def record_failure(session: AsyncSession, *, job: Job, error: Exception) -> None:
    """Schedule a retry, or delete a job that failed permanently or is older than MAX_JOB_AGE."""
    now = get_current_time()
    if isinstance(error, PermanentJobError) or now - job.created_at >= MAX_JOB_AGE:
        log_exception("job_abandoned", error, job_name=job.name, job_id=str(job.id))
        await session.delete(job)
        return
    log_exception("job_failed", error, job_name=job.name, job_id=str(job.id))
    job.failure_count += 1
    job.run_at = now + timedelta(seconds=min(2**job.failure_count, MAX_RETRY_DELAY_SECONDS))


async def run_next_job(handlers: Mapping[str, JobHandler]) -> bool:
    """Run the oldest due job that no other worker holds. Return False if there is none."""
    async with database.begin() as session:
        job = await session.scalar(
            select(Job)
            .where(Job.run_at <= get_current_time())
            .order_by(Job.run_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if job is None:
            return False
        try:
            async with session.begin_nested():
                await handlers[job.name](session, **job.arguments)
        except Exception as error:
            await session.refresh(job)
            await record_failure(session, job=job, error=error)
        else:
            await session.delete(job)
        return True


async def run_due_jobs(handlers: Mapping[str, JobHandler]) -> None:
    while await run_next_job(handlers):
        pass

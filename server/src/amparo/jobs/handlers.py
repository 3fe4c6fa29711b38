"""Every job, by the name that the outbox stores. A released name must keep its handler."""

from amparo.accounts import tasks as account_tasks
from amparo.jobs.service import JobHandler
from amparo.notifications import tasks as notification_tasks
from amparo.password_reset import tasks as password_reset_tasks
from amparo.profile import tasks as profile_tasks

JOB_HANDLERS: dict[str, JobHandler] = {
    **account_tasks.JOB_HANDLERS,
    **notification_tasks.JOB_HANDLERS,
    **password_reset_tasks.JOB_HANDLERS,
    **profile_tasks.JOB_HANDLERS,
}

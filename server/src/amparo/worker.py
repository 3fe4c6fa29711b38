"""The Celery application: `celery --app amparo.worker worker` and `... beat`."""

from datetime import timedelta

import structlog
from celery import Celery, Task, signals

from amparo.database import run_in_transaction, run_with_database
from amparo.jobs.handlers import JOB_HANDLERS
from amparo.jobs.purge import purge_expired_rows
from amparo.jobs.service import run_due_jobs
from amparo.logs import configure_logging
from amparo.notifications.tasks import send_due_reminders
from amparo.settings import get_settings

STATEMENT_TIMEOUT_SECONDS = 60
# libpq options. Without them, a network partition blocks a read from the broker for hours.
DATABASE_BROKER_OPTIONS = {
    "connect_args": {"connect_timeout": 10, "keepalives_idle": 10, "tcp_user_timeout": 30_000}
}
TASK_INTERVALS = {
    "run_jobs": timedelta(seconds=2),
    "send_reminders": timedelta(minutes=5),
    "purge_expired": timedelta(minutes=15),
}


def get_broker_url() -> str:
    settings = get_settings()
    if settings.celery_broker_url:
        return settings.celery_broker_url.get_secret_value()
    return "sqla+" + settings.build_database_url("psycopg").render_as_string(hide_password=False)


app = Celery("amparo", broker=get_broker_url())
app.conf.update(
    broker_connection_max_retries=None,
    broker_transport_options={} if get_settings().celery_broker_url else DATABASE_BROKER_OPTIONS,
    beat_scheduler="amparo.jobs.scheduler:ReconnectingScheduler",
    beat_schedule={
        # A tick that waited a minute is dropped: the next one finds the same work.
        name: {"task": name, "schedule": interval, "options": {"expires": 60}}
        for name, interval in TASK_INTERVALS.items()
    },
)


@signals.setup_logging.connect
def set_up_logging(**_: object) -> None:
    """With this receiver, Celery leaves the handlers and the standard streams alone."""
    configure_logging()


@signals.task_prerun.connect
def bind_task_context(task_id: str, task: "Task[..., None]", **_: object) -> None:
    structlog.contextvars.bind_contextvars(task=task.name, task_id=task_id)


@signals.task_postrun.connect
def clear_task_context(**_: object) -> None:
    structlog.contextvars.clear_contextvars()


@app.task(name="run_jobs")
def run_jobs() -> None:
    run_with_database(
        lambda: run_due_jobs(JOB_HANDLERS), statement_timeout_seconds=STATEMENT_TIMEOUT_SECONDS
    )


@app.task(name="send_reminders")
def send_reminders() -> None:
    run_in_transaction(send_due_reminders, statement_timeout_seconds=STATEMENT_TIMEOUT_SECONDS)


@app.task(name="purge_expired")
def purge_expired() -> None:
    run_with_database(purge_expired_rows, statement_timeout_seconds=STATEMENT_TIMEOUT_SECONDS)

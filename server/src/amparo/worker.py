"""The Celery application: `celery --app amparo.worker worker` and `... beat`."""

from datetime import timedelta

from celery import Celery

from amparo.database import run_in_transaction, run_with_database
from amparo.jobs.handlers import JOB_HANDLERS
from amparo.jobs.purge import purge_expired_rows
from amparo.jobs.service import run_due_jobs
from amparo.logs import configure_logging
from amparo.notifications.tasks import send_due_reminders
from amparo.settings import get_settings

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


configure_logging()
app = Celery("amparo", broker=get_broker_url())
app.conf.update(
    broker_connection_max_retries=None,
    beat_schedule={
        # A tick that waited a minute is dropped: the next one finds the same work.
        name: {"task": name, "schedule": interval, "options": {"expires": 60}}
        for name, interval in TASK_INTERVALS.items()
    },
)


@app.task(name="run_jobs")
def run_jobs() -> None:
    run_with_database(lambda: run_due_jobs(JOB_HANDLERS))


@app.task(name="send_reminders")
def send_reminders() -> None:
    run_in_transaction(send_due_reminders)


@app.task(name="purge_expired")
def purge_expired() -> None:
    run_in_transaction(purge_expired_rows)

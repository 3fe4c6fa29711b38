"""A Celery worker with beat, whose broker and outbox are both behind the database proxy."""

import asyncio
from functools import partial

import pytest
from sqlalchemy import select

from amparo.accounts.service import enqueue_notice
from amparo.database import database
from amparo.jobs.models import Job
from tests.faults.processes import ServerProcess
from tests.faults.proxies import TcpProxy
from tests.faults.waiting import wait_until
from tests.support.queries import count_rows

WORKER_ARGUMENTS = ["celery", "--app=amparo.worker", "worker", "--beat", "--pool=solo"]


@pytest.fixture(scope="module")
async def smtp_proxy(smtp_server):
    open_upstream = partial(asyncio.open_connection, smtp_server.hostname, smtp_server.port)
    async with TcpProxy(open_upstream) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def worker_process(process_environment, smtp_proxy, tmp_path_factory):
    directory = tmp_path_factory.mktemp("worker")
    with ServerProcess(
        [*WORKER_ARGUMENTS, f"--schedule={directory / 'schedule'}"],
        environment=process_environment | {"SMTP_PORT": str(smtp_proxy.port)},
        log_path=directory / "output.log",
    ) as process:
        yield process


@pytest.fixture(autouse=True)
async def restore_proxies(database_proxy, smtp_proxy):
    yield
    await database_proxy.restore()
    await smtp_proxy.restore()


async def enqueue_mail(user):
    async with database.begin() as session:
        enqueue_notice(session, user_id=user.id, recipient=user.email, template="password_changed")


async def wait_for_empty_outbox():
    async def is_outbox_empty():
        return await count_rows(Job) == 0

    await wait_until(is_outbox_empty)


async def get_failure_count():
    async with database.connect() as connection:
        return await connection.scalar(select(Job.failure_count))


def list_recipients(mailbox):
    return [message["To"] for message in mailbox.messages]


async def test_job_of_a_killed_worker_runs_after_the_restart(
    worker_process, smtp_proxy, mailbox, user
):
    smtp_proxy.silence_after(b"354")  # The reply that asks for the message's content.
    await enqueue_mail(user)
    await wait_until(lambda: smtp_proxy.is_silent)

    worker_process.kill()
    await smtp_proxy.restore()
    worker_process.start()
    await wait_for_empty_outbox()

    assert list_recipients(mailbox) == [user.email]


async def test_mail_is_sent_once_smtp_returns(worker_process, smtp_proxy, mailbox, user):
    smtp_proxy.stop()
    await enqueue_mail(user)
    await wait_until(get_failure_count)

    await smtp_proxy.restore()
    await wait_for_empty_outbox()

    assert list_recipients(mailbox) == [user.email]


async def test_worker_resumes_after_a_database_outage(
    worker_process, database_proxy, mailbox, user
):
    await enqueue_mail(user)
    await wait_for_empty_outbox()
    log_length = len(worker_process.read_log())
    database_proxy.stop()
    await enqueue_mail(user)
    await wait_until(lambda: "celery.beat" in worker_process.read_log()[log_length:])

    await database_proxy.restore()
    await wait_for_empty_outbox()

    assert list_recipients(mailbox) == [user.email, user.email]

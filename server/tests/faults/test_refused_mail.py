from datetime import timedelta

import pytest

from amparo.accounts.service import enqueue_notice
from amparo.clock import get_current_time
from amparo.database import database
from amparo.jobs.models import Job
from amparo.settings import get_settings
from tests.support.mail import Mailbox, run_smtp_server
from tests.support.queries import count_rows


class RefusingMailbox(Mailbox):
    reply = "250 OK"

    async def handle_RCPT(self, *_):  # noqa: N802 (aiosmtpd's hook name)
        return self.reply


@pytest.fixture
def mailbox(monkeypatch):
    with run_smtp_server() as controller:
        controller.handler = RefusingMailbox()
        controller.SMTP_kwargs["enable_SMTPUTF8"] = False
        monkeypatch.setattr(get_settings(), "smtp_port", controller.port)
        yield controller.handler


async def enqueue_mail(user, recipient="helena@example.com"):
    async with database.begin() as session:
        enqueue_notice(session, user_id=user.id, recipient=recipient, template="password_changed")


@pytest.mark.parametrize("reply", ["550 5.1.1 No such user", "553 Mailbox name not allowed"])
async def test_permanently_refused_recipient_is_not_retried(mailbox, user, reply):
    mailbox.reply = reply
    await enqueue_mail(user)

    await mailbox.collect_messages()

    assert await count_rows(Job) == 0


@pytest.mark.parametrize(
    "reply", ["450 4.2.0 Greylisted", "530 Authentication required", "550 5.7.1 Relaying denied"]
)
async def test_refusal_that_is_not_about_the_address_is_retried(mailbox, user, reply):
    mailbox.reply = reply
    await enqueue_mail(user)

    await mailbox.collect_messages()

    assert await count_rows(Job) == 1


async def test_address_that_the_smtp_server_cannot_encode_is_not_retried(mailbox, user):
    await enqueue_mail(user, recipient="joão@example.com")

    await mailbox.collect_messages()

    assert await count_rows(Job) == 0


@pytest.mark.parametrize(("age_days", "job_count"), [(6, 1), (7, 0)])
async def test_failing_job_is_retried_for_seven_days(
    mailbox, user, time_machine, age_days, job_count
):
    mailbox.reply = "450 4.2.2 Mailbox full"
    await enqueue_mail(user)
    await mailbox.collect_messages()
    time_machine.move_to(get_current_time() + timedelta(days=age_days))

    await mailbox.collect_messages()

    assert await count_rows(Job) == job_count

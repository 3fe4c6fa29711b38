import email
import email.policy
import socket
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from amparo.jobs.handlers import JOB_HANDLERS
from amparo.jobs.service import run_due_jobs


class Mailbox:
    """Keeps what a real SMTP server on loopback receives."""

    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"

    async def collect_messages(self):
        """Run the due jobs, as the worker would, and return every message received."""
        await run_due_jobs(JOB_HANDLERS)
        return self.messages


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


@contextmanager
def run_smtp_server(port=None):
    controller = Controller(
        Mailbox(), hostname="127.0.0.1", port=port or find_free_port(), ready_timeout=30
    )
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()

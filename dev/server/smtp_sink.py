"""An SMTP server on loopback that prints each message and delivers none."""

import asyncio
import contextlib
import email
import email.policy
import json
import time
from pathlib import Path

import typer
from aiosmtpd.smtp import SMTP, Envelope, Session


class MessagePrinter:
    def __init__(self, output_directory: Path | None) -> None:
        self.output_directory = output_directory

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        mail = {
            "recipient": envelope.rcpt_tos[0],
            "subject": message["Subject"],
            "text": message.get_content().replace("\r\n", "\n"),
        }
        print("\n--- Mail to {recipient}: {subject}\n{text}---\n".format(**mail), flush=True)
        if self.output_directory:
            save_mail(mail, self.output_directory)
        return "250 OK"


def save_mail(mail: dict[str, str], output_directory: Path) -> None:
    """Write `mail` atomically, under a name that sorts by arrival."""
    temporary_path = output_directory / f"{time.time_ns()}.tmp"
    temporary_path.write_text(json.dumps(mail), encoding="utf-8")
    temporary_path.rename(temporary_path.with_suffix(".json"))


async def serve_smtp(port: int, handler: MessagePrinter) -> None:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), host="127.0.0.1", port=port
    )
    await server.serve_forever()


def run_sink(port: int, output_directory: Path | None = None) -> None:
    """Listen on `port`. With `output_directory`, also save each message there as JSON."""
    with contextlib.suppress(KeyboardInterrupt):
        asyncio.run(serve_smtp(port, MessagePrinter(output_directory)))


if __name__ == "__main__":
    typer.run(run_sink)

"""Plain-text e-mail. Call it from a job, so that an SMTP outage delays mail and loses none."""

import asyncio
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

from jinja2 import Environment, PackageLoader, StrictUndefined

from amparo.jobs.errors import PermanentJobError
from amparo.settings import get_settings

SMTP_TIMEOUT_SECONDS = 20
ADDRESS_REFUSAL_CODES = {501, 550, 551, 553, 556}
POLICY_STATUS_PREFIX = b"5.7."

templates = Environment(loader=PackageLoader("amparo.mail"), undefined=StrictUndefined)


def build_message(*, recipient: str, template_name: str, **values: object) -> EmailMessage:
    """Render templates/`template_name`.txt, which sets `subject` and extends layout.txt."""
    settings = get_settings()
    template = templates.get_template(f"{template_name}.txt")
    rendered = template.make_module({"help_line_number": settings.help_line_number, **values})
    sender_domain = parseaddr(settings.mail_sender)[1].rpartition("@")[2]

    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = recipient
    message["Subject"] = " ".join(vars(rendered)["subject"].split())
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_domain)
    message.set_content(str(rendered).strip(), cte="quoted-printable")
    return message


def is_address_refusal(code: int, text: bytes) -> bool:
    """A policy refusal, such as denied relaying, may be a fault of the SMTP settings instead."""
    return code in ADDRESS_REFUSAL_CODES and not text.startswith(POLICY_STATUS_PREFIX)


def deliver_message(message: EmailMessage) -> None:
    settings = get_settings()
    address = (settings.smtp_host, settings.smtp_port)
    tls_context = ssl.create_default_context()
    client = (
        smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
        if settings.smtp_security == "tls"
        else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
    )
    with client:
        if settings.smtp_security == "starttls":
            client.starttls(context=tls_context)
        if settings.smtp_username:
            client.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        try:
            client.send_message(message)
        except smtplib.SMTPNotSupportedError as error:
            raise PermanentJobError("Recipient needs SMTPUTF8, which the server lacks") from error
        except smtplib.SMTPRecipientsRefused as error:
            if all(is_address_refusal(*reply) for reply in error.recipients.values()):
                raise PermanentJobError("SMTP server refused the recipient's address") from error
            raise


async def send_mail(*, recipient: str, template_name: str, **values: object) -> None:
    message = build_message(recipient=recipient, template_name=template_name, **values)
    await asyncio.to_thread(deliver_message, message)

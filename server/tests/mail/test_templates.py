"""Every template, found by listing the directory, is delivered to a real SMTP server."""

from datetime import date, time
from types import SimpleNamespace

import pytest
from jinja2 import DictLoader, meta

from amparo.mail.service import build_message, send_mail, templates

MARKUP = '<a href="https://example.com">Ana</a> & {{ 7 * 7 }}'
HOSTILE_TEXT = f"{MARKUP}\r\nBcc: intruso@example.com\r\n.\r\nfim"
STRUCTURED_VALUES = {
    "due_date": date(2027, 2, 5),
    "booking": SimpleNamespace(
        local_date=date(2027, 1, 19), local_time=time(9, 20), name=HOSTILE_TEXT, address=MARKUP
    ),
}
SOURCES = {
    name.removesuffix(".txt"): templates.loader.get_source(templates, name)[0]
    for name in templates.list_templates()
}
MESSAGE_TEMPLATES = [name for name, source in SOURCES.items() if "{% extends" in source]


@pytest.fixture(params=MESSAGE_TEMPLATES)
async def message(request, mailbox):
    """The template's message, with HOSTILE_TEXT in each of its text variables."""
    variable_names = meta.find_undeclared_variables(templates.parse(SOURCES[request.param]))
    values = dict.fromkeys(variable_names | {"name"}, HOSTILE_TEXT) | STRUCTURED_VALUES
    await send_mail(recipient="helena@example.com", template_name=request.param, **values)
    [message] = mailbox.messages
    return message


def test_html_and_line_breaks_arrive_as_plain_text(message):
    assert message.get_content_type() == "text/plain"
    assert message.get_content().startswith(f"Olá, {HOSTILE_TEXT}.")


def test_line_break_adds_no_header(message):
    assert sorted(message.keys()) == [
        "Content-Transfer-Encoding",
        "Content-Type",
        "Date",
        "From",
        "MIME-Version",
        "Message-ID",
        "Subject",
        "To",
    ]


def test_line_break_in_a_subject_becomes_a_space(monkeypatch):
    monkeypatch.setattr(templates, "loader", DictLoader({"echo.txt": "{% set subject = text %}"}))

    message = build_message(
        recipient="helena@example.com", template_name="echo", text="<b>Oi</b>\r\nBcc: a@example.com"
    )

    assert message["Subject"] == "<b>Oi</b> Bcc: a@example.com"

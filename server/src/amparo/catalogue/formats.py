"""The formats of an answer: how each is typed, and the canonical form that is stored.

Every parser raises `PydanticCustomError` with a FieldErrorCode, and never repeats its input.
"""

import re
import unicodedata
from collections.abc import Callable
from contextlib import suppress
from datetime import date
from enum import StrEnum
from typing import NamedTuple

from pydantic_core import PydanticCustomError

from amparo.schemas import FieldErrorCode, parse_cpf, remove_invisible_marks, remove_separators

MIN_YEAR = 1900
ISO_DATE = re.compile(r"(?P<year>\d{4})-(?P<month>\d{2})-(?P<day>\d{2})")
SEPARATED_DATE = re.compile(r"(?P<day>\d{1,2})[-/. ](?P<month>\d{1,2})[-/. ](?P<year>\d{4})")
COMPACT_DATE = re.compile(r"(?P<day>\d{2})(?P<month>\d{2})(?P<year>\d{4})")
BRAZILIAN_AMOUNT = re.compile(r"(\d+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?")
DECIMAL_AMOUNT = re.compile(r"(\d+)\.(\d{1,2})")


class TextFormat(StrEnum):
    PLAIN = "plain"
    MULTILINE = "multiline"
    CPF = "cpf"
    MONEY = "money"
    INTEGER = "integer"
    MONTH = "month"
    BENEFIT_NUMBER = "benefit_number"
    BANK_CODE = "bank_code"
    BANK_BRANCH = "bank_branch"
    BANK_ACCOUNT = "bank_account"


def normalize_line(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", remove_invisible_marks(text)).split())


def normalize_paragraphs(text: str) -> str:
    return "\n".join(unicodedata.normalize("NFC", text).splitlines()).strip()


def normalize_money(text: str) -> str:
    """`R$ 1.234,5` gives `1234.50`."""
    amount = normalize_line(text).upper().removeprefix("R$").replace(" ", "")
    match = BRAZILIAN_AMOUNT.fullmatch(amount) or DECIMAL_AMOUNT.fullmatch(amount)
    if match is None:
        return amount
    reais, centavos = match.groups(default="")
    return f"{normalize_integer(reais.replace('.', ''))}.{centavos:0<2}"


def normalize_integer(text: str) -> str:
    return normalize_line(text).lstrip("0") or "0"


def normalize_month(text: str) -> str:
    """`3/2026` and `032026` give `2026-03`."""
    month = normalize_line(text)
    match = re.fullmatch(r"(\d{1,2})[-/. ]?(\d{4})", month)
    return f"{match[2]}-{match[1]:0>2}" if match else month


def normalize_bank_code(text: str) -> str:
    digits = remove_separators(text)
    return digits and digits.zfill(3)


def normalize_bank_branch(text: str) -> str:
    """`123` gives `0123`. A check digit follows a separator or a fourth digit: `0123-X`."""
    branch = normalize_line(text).upper().replace(".", "")
    match = re.fullmatch(r"(\d{1,4})\W*([\dX])?", branch)
    if match is None:
        return branch
    number, check_digit = match[1].zfill(4), match[2]
    return f"{number}-{check_digit}" if check_digit else number


def normalize_bank_account(text: str) -> str:
    """The last character is the check digit: `12.345 x` gives `12345-X`."""
    account = remove_separators(text).upper()
    return f"{account[:-1]}-{account[-1:]}"


class FormatRule(NamedTuple):
    normalize: Callable[[str], str]
    pattern: str | None = None  # What the canonical form matches, in Python and in JavaScript.


FORMAT_RULES = {
    TextFormat.PLAIN: FormatRule(normalize_line),
    TextFormat.MULTILINE: FormatRule(normalize_paragraphs),
    TextFormat.CPF: FormatRule(parse_cpf, r"^[0-9]{11}$"),
    TextFormat.MONEY: FormatRule(normalize_money, r"^[0-9]{1,12}\.[0-9]{2}$"),
    TextFormat.INTEGER: FormatRule(normalize_integer, r"^[0-9]{1,9}$"),
    TextFormat.MONTH: FormatRule(normalize_month, r"^(19|20)[0-9]{2}-(0[1-9]|1[0-2])$"),
    TextFormat.BENEFIT_NUMBER: FormatRule(remove_separators, r"^[0-9]{10}$"),
    TextFormat.BANK_CODE: FormatRule(normalize_bank_code, r"^[0-9]{3}$"),
    TextFormat.BANK_BRANCH: FormatRule(normalize_bank_branch, r"^[0-9]{4}(-[0-9X])?$"),
    TextFormat.BANK_ACCOUNT: FormatRule(normalize_bank_account, r"^[0-9]{1,13}-[0-9X]$"),
}


def parse_formatted_text(text: str, text_format: TextFormat) -> str:
    """Return the canonical form of `text`, which is not blank."""
    rule = FORMAT_RULES[text_format]
    value = rule.normalize(text)
    if rule.pattern and not re.fullmatch(rule.pattern, value):
        raise PydanticCustomError(
            FieldErrorCode.INVALID.value, "Value is not a valid {format}", {"format": text_format}
        )
    return value


def parse_typed_date(text: str) -> date:
    """Accept `1966-03-01`, `1/3/1966` and `01031966`."""
    for pattern in (ISO_DATE, SEPARATED_DATE, COMPACT_DATE):
        match = pattern.fullmatch(normalize_line(text))
        if match and int(match["year"]) >= MIN_YEAR:
            with suppress(ValueError):
                return date(int(match["year"]), int(match["month"]), int(match["day"]))
    raise PydanticCustomError(
        FieldErrorCode.INVALID_DATE.value, "Value is not a calendar date from 1900 onwards"
    )

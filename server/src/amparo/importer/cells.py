"""Converts a cell, as an office spells it, to the spelling that the API takes.

A parser takes text that is not blank, and raises ValueError for an unreadable or ambiguous value.
Ranges, lengths and check digits are left to the API's schemas.
"""

import re
import unicodedata
from collections.abc import Callable, Mapping
from functools import lru_cache

from amparo.catalogue.formats import (
    normalize_line,
    normalize_money,
    normalize_month,
    parse_typed_date,
)
from amparo.schemas import remove_separators

CellParser = Callable[[str], object]

CPF_LENGTH = 11
BENEFIT_NUMBER_LENGTH = 10
NULL_MARKERS = frozenset({"-", "\\N", "NULL", "null", "N/A", "n/a"})

CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f]")
FORMULA_ERROR = re.compile(r"#(N/[AD]|[A-ZÚ/0]+[!?]|#+)")
TEXT_FORMULA = re.compile(r'="(.*)"')
SCIENTIFIC_NUMBER = re.compile(r"\d([.,]\d+)?[Ee]\+\d+")
INTEGER_WITH_ZERO_FRACTION = re.compile(r"(\d+)[.,]00?")
GROUPED_INTEGER = re.compile(r"\d{1,3}([., ]\d{3}){2,}")
AMBIGUOUS_AMOUNT = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
ENGLISH_AMOUNT = re.compile(r"\d{1,3}(,\d{3})+\.\d{1,2}")
PLAIN_DECIMAL = re.compile(r"[-+]?\d+(\.\d+)?")
MIDNIGHT_SUFFIX = re.compile(r"[ T]0?0:00(:00(\.0+)?)?$")
SHORT_YEAR = re.compile(r"(\d{1,2}[-/.])?\w{1,3}[-/.]\d{2}")


@lru_cache(maxsize=1024)
def normalize_name(text: str) -> str:
    """`Data de Início` gives `datadeinicio`."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text))).lower()


@lru_cache(maxsize=10_000)
def clean_cell(cell: str) -> str:
    """Return the cell's text, which is empty where the cell stands for no value."""
    text = " ".join(unicodedata.normalize("NFC", cell).split())
    if not text.isprintable():
        text = normalize_line(text)
        if CONTROL_CHARACTER.search(text):
            raise ValueError("The value contains a control character")
    if FORMULA_ERROR.fullmatch(text):
        raise ValueError("This is a spreadsheet's error marker, not a value")
    if match := TEXT_FORMULA.fullmatch(text):
        return match[1]
    return "" if text in NULL_MARKERS else text


def parse_identifier(text: str) -> str:
    if SCIENTIFIC_NUMBER.fullmatch(text):
        raise ValueError(
            "A spreadsheet rounded this number to scientific notation; format the column as text"
        )
    return text


def parse_integer(text: str) -> str:
    if GROUPED_INTEGER.fullmatch(text):
        return remove_separators(text)
    match = INTEGER_WITH_ZERO_FRACTION.fullmatch(text)
    return match[1] if match else parse_identifier(text)


@lru_cache(maxsize=1024)
def parse_cpf(text: str) -> str:
    """Restore dropped leading zeros. The check digits then confirm the result."""
    return remove_separators(parse_integer(text)).zfill(CPF_LENGTH)


def parse_benefit_number(text: str) -> str:
    digits = remove_separators(parse_integer(text))
    if digits.isdecimal() and len(digits) < BENEFIT_NUMBER_LENGTH:
        raise ValueError(
            f"A benefit number has {BENEFIT_NUMBER_LENGTH} digits; if a spreadsheet dropped "
            "leading zeros, format the column as text"
        )
    return digits


def parse_decimal(text: str) -> str:
    """Read a number that is too small for a thousands separator: a coordinate or a rate."""
    number = text.replace("\N{MINUS SIGN}", "-").replace(",", ".").removesuffix("%").strip()
    if not PLAIN_DECIMAL.fullmatch(number):
        raise ValueError("Expected a number with at most one decimal separator")
    return number


@lru_cache(maxsize=10_000)
def parse_money(text: str) -> str:
    amount = text.upper().removeprefix("R$").replace(" ", "")
    if AMBIGUOUS_AMOUNT.fullmatch(amount):
        raise ValueError(
            "Ambiguous amount: the separator may mark thousands or decimals; "
            "write two decimal places, as in 1.234,00"
        )
    if ENGLISH_AMOUNT.fullmatch(amount):
        return amount.replace(",", "")
    amount = normalize_money(amount)
    if not re.fullmatch(r"\d+\.\d{2}", amount):
        raise ValueError("Expected an amount without a sign, such as 1.234,56 or 1234.56")
    return amount


def reject_short_year(text: str) -> None:
    if SHORT_YEAR.fullmatch(text):
        raise ValueError("Ambiguous year: the century is missing; write four digits")


@lru_cache(maxsize=50_000)
def parse_date(text: str) -> str:
    day = MIDNIGHT_SUFFIX.sub("", text)
    reject_short_year(day)
    try:
        return parse_typed_date(day).isoformat()
    except ValueError:
        raise ValueError("Expected a date from 1900 onwards, as dd/mm/yyyy or yyyy-mm-dd") from None


def parse_reference(text: str) -> str:
    reject_short_year(text)
    # A spreadsheet saves a month as its first day.
    month = re.sub(r"^0?1/(?=\d{1,2}/\d{4}$)|(?<=^\d{4}-\d{2})-01$", "", text)
    reference = normalize_month(month)
    if not re.fullmatch(r"\d{4}(-\d{2})?", reference):
        raise ValueError("Expected a month as mm/yyyy, or a year for income tax")
    return reference


def build_choice_parser(spellings_by_value: Mapping[object, tuple[str, ...]]) -> CellParser:
    """Accept the API's value or one of its spellings, in any case and with or without accents."""
    values_by_name = {
        normalize_name(spelling): value
        for value, spellings in spellings_by_value.items()
        for spelling in (str(value), *spellings)
    }
    expected = ", ".join(spellings[0] for spellings in spellings_by_value.values())

    def parse_choice(text: str) -> object:
        name = normalize_name(text)
        if name not in values_by_name:
            raise ValueError(f"Expected one of: {expected}")
        return values_by_name[name]

    return parse_choice


parse_boolean = build_choice_parser(
    {True: ("sim", "s", "1", "verdadeiro", "yes"), False: ("não", "n", "0", "falso", "no")}
)

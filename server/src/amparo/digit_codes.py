"""Codes that consist of a fixed number of digits."""

import secrets

from amparo.schemas import remove_separators


def generate_digits(length: int) -> str:
    return str(secrets.randbelow(10**length)).zfill(length)


def parse_digits(text: str, *, length: int) -> str | None:
    """Return `text` without separators, or None unless that is `length` ASCII digits."""
    digits = remove_separators(text)
    return digits if len(digits) == length and digits.isascii() and digits.isdigit() else None

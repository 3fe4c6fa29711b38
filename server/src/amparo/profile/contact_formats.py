"""Phone numbers and postal codes as people type them. The app's domain/contact.ts matches this."""

import re
import unicodedata

from pydantic_core import PydanticCustomError

from amparo.digit_codes import parse_digits
from amparo.schemas import FieldErrorCode, remove_separators

# An area code, then a mobile or a landline number.
NATIONAL_NUMBER = r"([1-9]{2}(?:9[0-9]{8}|[2-5][0-9]{7}))"
INTERNATIONAL_PHONE = re.compile(rf"550?{NATIONAL_NUMBER}")
# The prefix is the country code, or the trunk 0 with or without a carrier code.
DOMESTIC_PHONE = re.compile(rf"(?:(?:00)?550?|0(?:[0-9]{{2}})?)?{NATIONAL_NUMBER}")


def parse_phone(text: str) -> str:
    """Return the area code and the number, as 10 or 11 digits."""
    pattern = INTERNATIONAL_PHONE if "+" in unicodedata.normalize("NFKC", text) else DOMESTIC_PHONE
    match = pattern.fullmatch(remove_separators(text))
    if match is None:
        raise PydanticCustomError(
            FieldErrorCode.INVALID_PHONE.value, "Phone must be Brazilian and have an area code"
        )
    return match[1]


def parse_cep(text: str) -> str:
    digits = parse_digits(text, length=8)
    if digits is None:
        raise PydanticCustomError(FieldErrorCode.INVALID.value, "CEP must have 8 digits")
    return digits

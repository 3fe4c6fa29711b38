"""Verification codes. They are digits only, since letters are misheard on the telephone."""

import segno

from amparo.digit_codes import generate_digits, parse_digits

CODE_LENGTH = 16
VERIFICATION_PATH = "/verify"


def generate_verification_code() -> str:
    return generate_digits(CODE_LENGTH)


def parse_verification_code(text: str) -> str | None:
    return parse_digits(text, length=CODE_LENGTH)


def encode_qr_code(url: str) -> str:
    """Return a PNG data URI, with the quiet zone that scanners need."""
    return segno.make_qr(url, error="M").png_data_uri(scale=8)

"""Verification codes. They are digits only, since letters are misheard on the telephone."""

import secrets

import segno

from amparo.schemas import remove_separators

CODE_LENGTH = 16
VERIFICATION_PATH = "/verify"


def generate_verification_code() -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"


def parse_verification_code(text: str) -> str | None:
    """Return the digits of a typed code, or None if `text` cannot be one."""
    code = remove_separators(text)
    return code if len(code) == CODE_LENGTH and code.isascii() and code.isdigit() else None


def encode_qr_code(url: str) -> str:
    """Return a PNG data URI, with the quiet zone that scanners need."""
    return segno.make_qr(url, error="M").png_data_uri(scale=8)

"""Keyed hashes for codes, keys and identifiers that are stored only to be compared."""

import hmac

from amparo.settings import get_settings


def hash_secret(secret: str) -> str:
    """Return an HMAC of `secret`. The key keeps a short code from being guessed from a dump."""
    signing_key = get_settings().signing_key.get_secret_value()
    return hmac.digest(signing_key.encode(), secret.encode(errors="replace"), "sha256").hex()

"""Normal forms of the names of people and employers."""

import re
import unicodedata

# Letters and digits. Accents are marks, and the modifier letter apostrophe is Lm.
WORD_CATEGORIES = {"Lu", "Ll", "Lo", "Nd"}
LEGAL_FORM_SUFFIX = re.compile(r"( (LTDA|LIMITADA|S ?A|ME|EPP|EIRELI|MEI|(E )?CIA))+$")
# A sole trader's business name includes their CPF or CNPJ.
DOCUMENT_NUMBER = re.compile(r"\d[\d./-]{7,}")


def normalize_name(name: str) -> str:
    """Drop case, accents, spacing and punctuation."""
    decomposed = unicodedata.normalize("NFKD", name).upper()
    return "".join(char for char in decomposed if unicodedata.category(char) in WORD_CATEGORIES)


def is_same_name(typed_name: str, recorded_name: str | None) -> bool:
    normalized_name = normalize_name(recorded_name or "")
    return bool(normalized_name) and normalize_name(typed_name) == normalized_name


def format_employer_name(name: str) -> str:
    """Write every employer in one style, so that spelling does not reveal the real one."""
    words = map(normalize_name, re.split(r"[\s./–-]", DOCUMENT_NUMBER.sub(" ", name)))
    return LEGAL_FORM_SUFFIX.sub("", " ".join(filter(None, words)))

"""Comparison of client names."""

import re
import unicodedata

COMBINING_ACCENTS = re.compile("[\u0300-\u036f]")
WORD_SEPARATORS = re.compile(r"[\s'’.\-]+")


def fold_text(text: str) -> str:
    """Return `text` without letter case and accents."""
    return COMBINING_ACCENTS.sub("", unicodedata.normalize("NFKD", text.casefold()))


def build_name_key(first_name: str, last_name: str) -> str:
    """Return a key that is equal for names that differ only in case, accents or punctuation."""
    return WORD_SEPARATORS.sub(" ", fold_text(f"{first_name} {last_name}")).strip()

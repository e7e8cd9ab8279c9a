"""Splitting of a name that a file holds in one cell."""

from calendula.clients.names import fold_text

HONORIFICS = frozenset(
    {"mr", "mrs", "ms", "miss", "dr", "prof"}
    | {"m", "mme", "mlle", "monsieur", "madame"}
    | {"sr", "sra", "srta", "dra", "herr", "frau"}
)
PARTICLES = frozenset(
    {"de", "du", "des", "le", "la", "van", "von", "der", "den"}
    | {"del", "da", "do", "dos", "das", "di", "el", "al"}
)


def remove_honorifics(words: list[str]) -> list[str]:
    """Drop leading titles, unless the rest is a single word: "Mme Dupont" identifies someone."""
    start_index = 0
    while len(words) - start_index > 2 and fold_text(words[start_index]).rstrip(".") in HONORIFICS:
        start_index += 1
    return words[start_index:]


def is_capitalised_last_name(word: str) -> bool:
    """Tell "DUPONT" from "Zoé", and from initials such as "J." or "JP"."""
    return word.isupper() and sum(character.isalpha() for character in word) > 2


def split_full_name(full_name: str, *, is_reversed: bool) -> tuple[str, str]:
    """Return the first and last name. `is_reversed` applies when the text shows no order."""
    last_name, comma, first_name = full_name.partition(",")
    if comma:
        return first_name.strip(), last_name.strip()

    words = remove_honorifics(full_name.split())
    if any(map(is_capitalised_last_name, words)) and not " ".join(words).isupper():
        last_name_words = [word for word in words if word.isupper() or word in PARTICLES]
        first_name_words = [word for word in words if word not in last_name_words]
    elif is_reversed:
        first_name_words, last_name_words = words[-1:], words[:-1]
    else:
        first_name_words, last_name_words = words[:1], words[1:]
    return " ".join(first_name_words), " ".join(last_name_words)

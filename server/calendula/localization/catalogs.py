"""Translated texts, stored as one flat JSON file per language."""

import json
from pathlib import Path

from calendula.localization.language import Language


class Catalog:
    """The texts of `directory`, which holds a file for every `Language`."""

    def __init__(self, directory: Path) -> None:
        self.messages: dict[Language, dict[str, str]] = {
            language: json.loads((directory / f"{language}.json").read_text(encoding="utf-8"))
            for language in Language
        }

    def translate(self, language: Language, key: str, **values: object) -> str:
        """Return the text of `key`, with each `{name}` placeholder replaced from `values`."""
        return self.messages[language][key].format(**values)


SHARED_CATALOG = Catalog(Path(__file__).parent / "messages")
translate = SHARED_CATALOG.translate

"""Translated texts, stored as one flat JSON file per language."""

import json
from pathlib import Path

from calendula.localization.language import Language


class Catalog:
    """The texts of `directory`. A language that has no file there uses English."""

    def __init__(self, directory: Path) -> None:
        self.messages: dict[Language, dict[str, str]] = {
            Language(path.stem): json.loads(path.read_text(encoding="utf-8"))
            for path in directory.glob("*.json")
        }

    def translate(self, language: Language, key: str, **values: object) -> str:
        """Return the text of `key`, with each `{name}` placeholder replaced from `values`."""
        messages = self.messages.get(language, self.messages[Language.EN])
        return messages[key].format(**values)


SHARED_CATALOG = Catalog(Path(__file__).parent / "messages")
translate = SHARED_CATALOG.translate

from string import Formatter

import pytest

from calendula.exports.texts import CATALOG as EXPORT_CATALOG
from calendula.localization.catalogs import SHARED_CATALOG
from calendula.localization.language import Language


def list_placeholders(messages):
    return {
        key: {name for _, name, _, _ in Formatter().parse(text) if name}
        for key, text in messages.items()
    }


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("catalog", [SHARED_CATALOG, EXPORT_CATALOG], ids=["shared", "exports"])
class TestParity:
    def test_language_has_the_keys_and_placeholders_of_english(self, catalog, language):
        expected = list_placeholders(catalog.messages[Language.EN])

        assert list_placeholders(catalog.messages[language]) == expected

    def test_language_has_no_empty_text(self, catalog, language):
        assert [key for key, text in catalog.messages[language].items() if not text.strip()] == []


def test_braces_in_a_value_are_not_placeholders():
    title = SHARED_CATALOG.translate(Language.EN, "calendar.title", practitioner="{0.__class__}")

    assert title == "Appointment with {0.__class__}"

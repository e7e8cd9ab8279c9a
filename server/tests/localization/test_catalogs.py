from string import Formatter

import pytest

from calendula.localization.catalogs import SHARED_CATALOG, Catalog
from calendula.localization.language import Language


def list_placeholders(messages):
    return {
        key: {name for _, name, _, _ in Formatter().parse(text) if name}
        for key, text in messages.items()
    }


@pytest.mark.parametrize("language", sorted(SHARED_CATALOG.messages.keys() - {Language.EN}))
def test_language_has_the_keys_and_placeholders_of_english(language):
    expected = list_placeholders(SHARED_CATALOG.messages[Language.EN])

    assert list_placeholders(SHARED_CATALOG.messages[language]) == expected


def test_language_without_a_file_uses_english(tmp_path):
    (tmp_path / "en.json").write_text('{"greeting": "Hello {name}"}')

    assert Catalog(tmp_path).translate(Language.DE, "greeting", name="Léa") == "Hello Léa"


def test_braces_in_a_value_are_not_placeholders():
    title = SHARED_CATALOG.translate(Language.EN, "calendar.title", practitioner="{0.__class__}")

    assert title == "Appointment with {0.__class__}"

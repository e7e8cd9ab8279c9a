from datetime import UTC, datetime

import pytest

from calendula.localization.formats import Formatter
from calendula.localization.language import Language

INSTANT = datetime(2027, 1, 13, 23, 30, tzinfo=UTC)


@pytest.mark.parametrize(
    ("language", "country", "currency", "expected"),
    [
        (Language.EN, "FR", "EUR", "€60.50"),
        (Language.FR, "FR", "EUR", "60,50\u00a0€"),
        (Language.EN, "US", "JPY", "¥6,050"),
        (Language.EN, "US", "KWD", "KWD6.050"),
        (Language.EN, "US", "HUF", "HUF60.5"),
    ],
)
def test_money_uses_the_minor_unit_of_its_currency(language, country, currency, expected):
    assert Formatter(language, country, "UTC").format_money(6050, currency) == expected


def test_dates_and_times_are_those_of_the_timezone():
    formatter = Formatter(Language.FR, "FR", "Europe/Paris")

    assert formatter.format_date(INSTANT) == "14 janvier 2027"
    assert formatter.format_full_date(INSTANT) == "jeudi 14 janvier 2027"
    assert formatter.format_short_date(INSTANT) == "jeu. 14 janv."
    assert formatter.format_time(INSTANT) == "00:30"


@pytest.mark.parametrize(
    ("country", "expected"),
    [("US", "January 13, 2027"), ("BR", "13 January 2027"), (None, "13 January 2027")],
)
def test_country_selects_the_regional_conventions(country, expected):
    assert Formatter(Language.EN, country, "UTC").format_date(INSTANT) == expected

from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from calendula.exports.csv_writer import (
    escape_formula,
    unescape_formula,
    write_csv,
)
from calendula.localization.formats import select_locale
from calendula.localization.language import Language


@pytest.mark.parametrize(
    ("language", "country", "expected_text"),
    [
        ("en", "FR", '\ufeff"Name","Amount"\r\n"Zoé","1200.50"\r\n'),
        ("fr", None, '\ufeff"Name";"Amount"\r\n"Zoé";"1200,50"\r\n'),
        ("es", "MX", '\ufeff"Name","Amount"\r\n"Zoé","1200.50"\r\n'),
        ("de", "CH", '\ufeff"Name";"Amount"\r\n"Zoé";"1200.50"\r\n'),
    ],
)
def test_delimiter_and_decimal_symbol_follow_the_locale(language, country, expected_text):
    locale = select_locale(Language(language), country)

    content = write_csv(["Name", "Amount"], [["Zoé", Decimal("1200.50")]], locale)

    assert content.decode() == expected_text


@pytest.mark.parametrize("text", ["=1+1", "+33639980001", "-2", "@SUM(A1)", "\t=1"])
def test_formula_is_escaped(text):
    assert escape_formula(text) == f"'{text}"


@given(st.text(alphabet="'=+-@a\t"))
def test_escaping_is_reversible(text):
    assert unescape_formula(escape_formula(text)) == text

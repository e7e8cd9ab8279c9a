from datetime import date

import pytest


def build_file(*texts):
    return "Name;Birthday\n" + "".join(
        f"Client {index};{text}\n" for index, text in enumerate(texts)
    )


@pytest.mark.parametrize(
    "text",
    [
        "1984-03-25",
        "1984/3/25",
        "19840325",
        "1984-03-25T00:00:00Z",
        "25/03/1984 00:00",
        "25.03.1984",
        "25-3-84",
        "3/25/1984",
        "25 mars 1984",
        "25. März 1984",
        "25 de marzo de 1984",
        "Sunday, March 25th, 1984",
        "25-Mar-84",
        "30766",
    ],
)
def test_date_is_read_in_each_spelling(read_cell, text):
    assert read_cell("Birthday", text).birth_date == date(1984, 3, 25)


@pytest.mark.parametrize(
    ("country", "other_date", "expected_date"),
    [
        ("FR", "", date(1990, 4, 3)),
        ("US", "", date(1990, 3, 4)),
        ("FR", "12/25/1975", date(1990, 3, 4)),
        ("US", "25/12/1975", date(1990, 4, 3)),
    ],
)
def test_column_settles_the_order_before_the_country(read_rows, country, other_date, expected_date):
    rows = read_rows(build_file("03/04/1990", other_date), country=country)

    assert rows[0].birth_date == expected_date


def test_order_can_be_overridden(read_rows):
    [row] = read_rows(build_file("03/04/1990"), date_order="month_first")

    assert row.birth_date == date(1990, 3, 4)


def test_column_with_both_orders_reports_only_the_ambiguous_dates(read_rows):
    rows = read_rows(build_file("03/04/1990", "25/12/1975", "12/25/1975", "05/05/1980"))

    assert [[item.code for item in row.problems] for row in rows] == [
        ["ambiguous_birth_date"],
        [],
        [],
        [],
    ]


def test_one_typo_does_not_make_a_long_column_ambiguous(read_rows):
    rows = read_rows(build_file("03/04/1990", "12/25/1975", *["25/12/1975"] * 20))

    assert rows[0].birth_date == date(1990, 4, 3)


@pytest.mark.parametrize(("text", "expected_year"), [("01/02/27", 2027), ("01/04/27", 1927)])
def test_two_digit_year_is_never_in_the_future(read_cell, text, expected_year):
    assert read_cell("Birthday", text).birth_date.year == expected_year


@pytest.mark.parametrize("text", ["--06-26", "--0626", "1604-06-26", "26/06", "26-Jun"])
def test_birthday_without_a_year_is_left_empty(read_cell, text):
    row = read_cell("Birthday", text)

    assert row.birth_date is None
    assert [item.code for item in row.problems] == ["birth_date_without_year"]


@pytest.mark.parametrize(
    "text", ["31/02/1990", "2027-03-02", "1850-01-01", "1984", "March 1984", "3 jui 1990", "soon"]
)
def test_unreadable_date_is_reported_and_the_client_is_kept(read_cell, text):
    row = read_cell("Birthday", text)

    assert (row.status, row.birth_date) == ("new", None)
    assert [item.code for item in row.problems] == ["invalid_birth_date"]

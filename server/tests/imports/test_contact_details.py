import pytest


@pytest.mark.parametrize(
    "text",
    [
        "06 39 98 00 02",
        "06.39.98.00.02",
        "06/39/98/00/02",
        "06\u00a039\u00a098\u00a000\u00a002",
        "639980002",
        "639980002.0",
        "639 980 002",
        "33639980002",
        "0033 6 39 98 00 02",
        "+33 (0)6 39 98 00 02",
        "(+33) 639980002",
        "'+33639980002",
        '="0639980002"',
        "\u202a+33 6 39 98 00 02\u202c",
        "0639980002 maman",
        "Mère : 06 39 98 00 02 (le soir)",
        "+33639980002 ::: +33639980005",
        "06 39 98 00 02 / 01 99 00 00 01",
        "06 39 98 00 02 - 01 99 00 00 01",
        "06 39 98 00 02 01 99 00 00 01",
        "0639980002 0199000001",
        "0639980002, 0199000001",
        "0639980002\n0199000001",
    ],
)
def test_french_phone_is_converted_to_e164(read_cell, text):
    assert read_cell("Phone", text).phone == "+33639980002"


@pytest.mark.parametrize(
    ("country", "text", "expected_phone"),
    [
        ("US", "(415) 555-0132", "+14155550132"),
        ("GB", "7400123456", "+447400123456"),
        ("DE", "030/123456", "+4930123456"),
        ("DE", "030 1234567 / 0171 3920012", "+49301234567"),
        ("IT", "236618300", "+390236618300"),
        ("FR", "41781234567", "+41781234567"),
        (None, "+351 912 345 678", "+351912345678"),
    ],
)
def test_phone_follows_the_practitioner_country(read_cell, country, text, expected_phone):
    assert read_cell("Phone", text, country=country).phone == expected_phone


@pytest.mark.parametrize("text", ["06 39 98", "06 39 98 00 021", "3,36399E+10", "call her mother"])
def test_unreadable_phone_is_reported_and_the_client_is_kept(read_cell, text):
    row = read_cell("Phone", text)

    assert (row.status, row.phone) == ("new", None)
    assert [(item.code, item.value) for item in row.problems] == [("invalid_phone", text)]


def test_national_phone_is_not_guessed_without_a_country(read_cell):
    assert read_cell("Phone", "06 39 98 00 02", country=None).phone is None


@pytest.mark.parametrize("separator", [" ::: ", " / ", " ", "\n"])
def test_second_phone_of_a_cell_is_reported(read_cell, separator):
    row = read_cell("Phone", f"06 39 98 00 02{separator}01 99 00 00 01")

    assert [(item.code, item.value) for item in row.problems] == [("extra_phone", "+33199000001")]


def test_details_of_second_columns_are_reported(read_rows):
    [row] = read_rows(
        "Name,Mobile,Home phone,Email,Email 2\n"
        "Zoé,0639980002,0199000001,zoe@example.com,z@example.org\n"
    )

    assert [(item.code, item.value) for item in row.problems] == [
        ("extra_email", "z@example.org"),
        ("extra_phone", "+33199000001"),
    ]


def test_repeated_phone_is_not_reported(read_rows):
    [row] = read_rows("Name,Mobile,Home phone\nZoé,0639980002,+33 6 39 98 00 02\n")

    assert row.problems == []


@pytest.mark.parametrize(
    "content",
    ["Name,Phone type,Notes\nZoé,Fax,Allergic\n", "Name,Notes,Phone type\nZoé,Allergic,Fax\n"],
)
def test_fax_label_hides_no_other_field(read_rows, content):
    [row] = read_rows(content)

    assert (row.first_name, row.has_notes) == ("Zoé", True)


def test_second_column_replaces_an_unreadable_phone(read_rows):
    [row] = read_rows("Name,Mobile,Home phone\nZoé,123,0199000001\n")

    assert row.phone == "+33199000001"


@pytest.mark.parametrize(
    "text",
    [
        " Zoe@Example.com ",
        "\u200bzoe@example.com\u202c",
        "zoe@example.com;",
        "zoe@example.com (work)",
        "mailto:zoe@example.com",
        "Zoé Lefèvre <zoe@example.com>",
        "zoe@example.com ::: z@example.org",
        "zoe@example.com; z@example.org",
        "zoe@example.com\nz@example.org",
    ],
)
def test_first_email_is_extracted(read_cell, text):
    assert read_cell("Email", text).email == "zoe@example.com"


@pytest.mark.parametrize(
    "text", ["zoe.example.com", "zoe@example", "zoe lefevre@example.com", "zoe,l@example.com"]
)
def test_mistyped_email_is_reported_and_never_repaired(read_cell, text):
    row = read_cell("Email", text)

    assert (row.status, row.email) == ("new", None)
    assert [(item.code, item.value) for item in row.problems] == [("invalid_email", text)]


@pytest.mark.parametrize("header", ["Email", "Phone", "Birthday"])
@pytest.mark.parametrize("text", ["-", "N/A", "#N/A", "NULL", "?", "0/0/00"])
def test_marker_for_no_value_is_not_a_problem(read_cell, header, text):
    assert read_cell(header, text).problems == []


def test_oversized_notes_are_reported_and_the_client_is_kept(read_cell):
    row = read_cell("Notes", "x" * 50_001)

    assert (row.status, [item.code for item in row.problems]) == ("new", ["invalid_notes"])

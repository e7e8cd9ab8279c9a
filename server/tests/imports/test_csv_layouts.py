import pytest

TABLE = [
    ["Nom", "Prénom", "E-mail"],
    ["Lefèvre", "Zoé", "zoe@example.com"],
    ["D’Arcy", "Noël", ""],
]
EXPECTED_CLIENTS = [("Zoé", "Lefèvre", "zoe@example.com"), ("Noël", "D’Arcy", None)]


def format_table(rows, delimiter=";", line_break="\r\n"):
    return "".join(delimiter.join(row) + line_break for row in rows)


def list_clients(rows):
    return [(row.first_name, row.last_name, row.email) for row in rows]


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|", ", "])
@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_delimiter_and_encoding_do_not_change_the_result(read_rows, delimiter, encoding):
    content = format_table(TABLE, delimiter).encode(encoding)

    assert list_clients(read_rows(content)) == EXPECTED_CLIENTS


@pytest.mark.parametrize("line_break", ["\n", "\r\n", "\r", "\r\r\n"])
def test_line_break_does_not_change_the_result(read_rows, line_break):
    assert list_clients(read_rows(format_table(TABLE, ";", line_break))) == EXPECTED_CLIENTS


def test_utf8_with_mixed_scripts_is_not_read_as_cp1252(read_rows):
    [row] = read_rows("first_name,last_name\nИван,王芳\n")

    assert (row.first_name, row.last_name) == ("Иван", "王芳")


@pytest.mark.parametrize(
    "preamble",
    ["Liste des patients\n\n", "Clients, 2026;;\n;;\n", "sep=;\n", "Nom;Cabinet Moreau\n", "\n\n"],
)
def test_rows_above_the_header_are_left_out(read_rows, preamble):
    assert list_clients(read_rows(preamble + format_table(TABLE))) == EXPECTED_CLIENTS


@pytest.mark.parametrize("extra_row", [[], ["", "", ""], [" ", " "], TABLE[0]])
def test_empty_rows_and_repeated_headers_are_left_out(read_rows, extra_row):
    rows = read_rows(format_table([TABLE[0], TABLE[1], extra_row, TABLE[2], extra_row]))

    assert list_clients(rows) == EXPECTED_CLIENTS


def test_row_numbers_match_the_spreadsheet(read_rows):
    rows = read_rows('Title\n\nName,Notes\nZoé,"two\nlines"\n,\nNoël,\n')

    assert [row.row_number for row in rows] == [4, 6]


def test_single_column_keeps_unquoted_commas(read_rows):
    rows = read_rows("Nom\nLefèvre, Zoé\nNoël Garnier\n")

    assert list_clients(rows) == [("Zoé", "Lefèvre", None), ("Noël", "Garnier", None)]


def test_short_row_has_empty_fields(read_rows):
    [row] = read_rows("Name,Email,Phone\nZoé Lefèvre\n")

    assert (row.status, row.problems) == ("new", [])


def test_row_wider_than_the_header_is_reported(read_rows):
    [row] = read_rows("Name,Notes\nZoé Lefèvre,back, neck\n")

    assert [problem.code for problem in row.problems] == ["malformed_row"]


def test_unclosed_quote_does_not_swallow_the_following_rows(read_rows):
    rows = read_rows('Name,Notes\nZoé,"back\nNoël,"neck"\nTom,\n')

    assert [(row.first_name, len(row.problems)) for row in rows] == [
        ("Zoé", 1),
        ("Noël", 0),
        ("Tom", 0),
    ]


def test_quoted_notes_keep_delimiters_and_line_breaks(plan_file):
    [client] = plan_file('Name;Notes\r\nZoé;"back; neck\r\nsaid ""better"""\r\n').new_clients

    assert client.notes == 'back; neck\nsaid "better"'


def test_several_notes_columns_are_joined(plan_file):
    [client] = plan_file("Nom;Remarques;Notes\nZoé;Allergie;Dos\n").new_clients

    assert client.notes == "Allergie\nDos"


def test_file_without_a_header_keeps_its_first_row(read_rows):
    rows = read_rows(format_table(TABLE[1:]), fields=["last_name", "first_name", "email"])

    assert list_clients(rows) == EXPECTED_CLIENTS


def test_override_replaces_only_the_given_columns(plan_file):
    result = plan_file(format_table(TABLE), fields=["first_name", "ignored"]).result

    assert [column.field for column in result.columns] == ["first_name", "ignored", "email"]


def test_columns_show_their_header_and_samples(plan_file):
    columns = plan_file(format_table(TABLE)).result.columns

    assert [(column.header, column.samples) for column in columns] == [
        ("Nom", ["Lefèvre", "D’Arcy"]),
        ("Prénom", ["Zoé", "Noël"]),
        ("E-mail", ["zoe@example.com"]),
    ]


def test_header_of_a_joined_file_with_a_byte_order_mark_is_left_out(read_rows):
    rows = read_rows("\ufeffNom;Prénom\nBarros;Rita\n\ufeffNom;Prénom\nBarros;Lou\n")

    assert [row.first_name for row in rows] == ["Rita", "Lou"]

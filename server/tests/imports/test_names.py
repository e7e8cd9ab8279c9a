import pytest


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Rita Barros", ("Rita", "Barros")),
        ("Barros, Rita", ("Rita", "Barros")),
        ("Ana García López", ("Ana", "García López")),
        ("Jan van der Berg", ("Jan", "van der Berg")),
        ("LE GALL Marie Anne", ("Marie Anne", "LE GALL")),
        ("Marie Anne de VILLIERS", ("Marie Anne", "de VILLIERS")),
        ("JP Morel", ("JP", "Morel")),
        ("RITA BARROS", ("RITA", "BARROS")),
        ("Mme Zoé Lefèvre", ("Zoé", "Lefèvre")),
        ("Mme Lefèvre", ("Mme", "Lefèvre")),
        ("Rita", ("Rita", "")),
        (" Zoe\u0301\u00a0 Lefèvre ", ("Zoé", "Lefèvre")),
    ],
)
def test_full_name_is_split(read_rows, text, expected_name):
    [row] = read_rows(f'Name,Email\n"{text}",\n')

    assert (row.first_name, row.last_name) == expected_name


def test_header_can_put_the_last_name_first(read_rows):
    [row] = read_rows("Nom Prénom;Mail\nLe Gall Marie;\n")

    assert (row.first_name, row.last_name) == ("Marie", "Le Gall")


def test_columns_of_one_field_are_joined(read_rows):
    [row] = read_rows("Nombre;Primer apellido;Segundo apellido\nAna;García;López\n")

    assert (row.first_name, row.last_name) == ("Ana", "García López")


def test_last_name_alone_becomes_the_only_name(read_rows):
    [row] = read_rows("First name,Last name\n,Barros\n")

    assert (row.status, row.first_name, row.last_name) == ("new", "Barros", "")


@pytest.mark.parametrize(
    ("name", "problem"),
    [("", "missing_name"), ("-----", "missing_name"), ("x" * 101, "invalid_name")],
)
def test_row_without_a_usable_name_is_skipped(read_rows, name, problem):
    [row] = read_rows(f"Name,Email\n{name},rita@example.com\n")

    assert (row.status, [item.code for item in row.problems]) == ("skipped", [problem])

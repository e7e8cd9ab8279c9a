from datetime import date

import pytest


def build_card(*lines, version="3.0"):
    return "\r\n".join(["BEGIN:VCARD", f"VERSION:{version}", *lines, "END:VCARD", ""])


def test_version_4_card_is_read(read_rows):
    [row] = read_rows(
        build_card(
            "N:Costa;Inês;;;",
            "EMAIL;PREF=2:work@example.com",
            "EMAIL;PREF=1:ines@example.com",
            'TEL;VALUE=uri;TYPE="voice,home":tel:+33-1-99-00-00-01',
            'TEL;VALUE=uri;TYPE="voice,cell":tel:+33-6-39-98-00-06',
            "BDAY:19840325",
            version="4.0",
        )
    )

    assert (row.email, row.phone) == ("ines@example.com", "+33639980006")
    assert row.birth_date == date(1984, 3, 25)


def test_quoted_printable_uses_its_charset(read_rows):
    card = build_card("N;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:M=FCller;J=F6rg", version="2.1")

    [row] = read_rows(card)

    assert (row.first_name, row.last_name) == ("Jörg", "Müller")


@pytest.mark.parametrize(
    ("lines", "expected_name"),
    [
        (["FN:Inês Costa"], ("Inês", "Costa")),
        (["N:;;;;", "FN:Inês Costa"], ("Inês", "Costa")),
        (["N:Costa;Inês;Maria,Luísa;Dra.;", "FN:Dra. Costa"], ("Inês Maria Luísa", "Costa")),
    ],
)
def test_structured_name_comes_before_the_formatted_name(read_rows, lines, expected_name):
    [row] = read_rows(build_card(*lines))

    assert (row.first_name, row.last_name) == expected_name


def test_notes_are_unfolded_and_unescaped(plan_file):
    card = build_card("FN:Inês", "NOTE:Back\\, neck, hip\\nsince la", " st year")

    assert plan_file(card).new_clients[0].notes == "Back, neck, hip\nsince last year"


def test_spaces_after_a_soft_line_break_are_ignored(read_rows):
    [row] = read_rows(build_card("FN;QUOTED-PRINTABLE:=4A=C3=B6=  ", "=72=67", version="2.1"))

    assert row.first_name == "Jörg"


def test_fax_is_not_a_phone(read_rows):
    [row] = read_rows(build_card("FN:Inês", "TEL;WORK;FAX:+33199000001", version="2.1"))

    assert row.phone is None


def test_truncated_photo_is_not_a_problem(read_rows):
    [row] = read_rows(build_card("PHOTO;ENCODING=b:/9j/4AA", "QSkZ", "", "FN:Inês"))

    assert (row.first_name, row.problems) == ("Inês", [])


def test_undecodable_property_is_reported_and_the_client_is_kept(read_rows):
    [row] = read_rows(build_card("FN:Inês", "NOTE;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=C3"))

    assert (row.status, [item.code for item in row.problems]) == ("new", ["malformed_row"])


@pytest.mark.parametrize("ending", ["END:VCARD\r\n\r\n", "END:VCARD", ""])
def test_cards_stay_separate_however_the_first_one_ends(read_rows, ending):
    rows = read_rows(f"BEGIN:VCARD\r\nFN:Inês\r\n{ending}{build_card('FN:Tom')}")

    assert [row.first_name for row in rows] == ["Inês", "Tom"]


def test_contact_group_is_not_a_client(read_rows):
    rows = read_rows(build_card("FN:Family", "KIND:group") + build_card("FN:Tom"))

    assert [row.first_name for row in rows] == ["Tom"]

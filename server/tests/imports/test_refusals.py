import io
from zipfile import ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st

from calendula.errors import ApiError
from calendula.imports.planning import plan_import
from calendula.imports.schemas import ImportOptions
from tests.imports.conftest import TODAY

FRAGMENTS = [
    *',;"\t\r\n \\=:@/-+',
    "\x00",
    "é",
    "²",
    "٣",
    "1",
    "1984",
    "mars",
    "N:",
    "TEL;",
    "BDAY:",
]


def build_workbook():
    output = io.BytesIO()
    with ZipFile(output, "w") as archive:
        archive.writestr("xl/workbook.xml", "<workbook/>")
    return output.getvalue()


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(build_workbook(), "import_spreadsheet_file", id="xlsx"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "import_spreadsheet_file", id="xls"),
        pytest.param(b"\xff\xd8\xff\xe0\x00\x10JFIF", "import_image_file", id="jpeg"),
        pytest.param(b"\x89PNG\r\n\x1a\n", "import_image_file", id="png"),
        pytest.param(b"\x00\x00\x00\x18ftypheic", "import_image_file", id="heic"),
        pytest.param(b"%PDF-1.7\n", "import_unsupported_file", id="pdf"),
        pytest.param(b'[{"name": "Rita"}]', "import_unsupported_file", id="json"),
        pytest.param(b"<html><table>", "import_unsupported_file", id="html"),
        pytest.param(bytes(range(256)), "import_unsupported_file", id="binary"),
        pytest.param(b"Name\n" + b'"a"b\n' * 51, "import_unsupported_file", id="broken-quotes"),
        pytest.param(b"Name" + b",x" * 500 + b"\nRita", "import_unsupported_file", id="too-wide"),
        pytest.param(b"", "import_empty_file", id="empty"),
        pytest.param(b"Name,Email\n,\n", "import_empty_file", id="header-only"),
    ],
)
async def test_unusable_file_is_refused_with_its_cause(api, content, expected_code):
    response = await api.post("/clients/import?dry_run=true", content=content)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"Name\n" + b"Rita\n" * 20_001, "import_too_many_rows", id="rows"),
        pytest.param(b"BEGIN:VCARD\nEND:VCARD\n" * 20_001, "import_too_many_rows", id="cards"),
        pytest.param(b"x" * (20 * 1024 * 1024 + 1), "body_too_large", id="bytes"),
    ],
)
async def test_file_past_a_limit_is_refused(api, content, expected_code):
    response = await api.post("/clients/import", content=content)

    assert (response.status_code, response.json()["code"]) == (413, expected_code)


async def test_file_at_the_row_limit_is_accepted(api):
    content = b"Name,Address\n" + (b"Rita," + b"x" * 100 + b"\n") * 20_000

    response = await api.post("/clients/import?dry_run=true", content=content)

    assert len(response.json()["rows"]) == 20_000


async def test_import_without_a_name_column_is_refused(api):
    response = await api.post("/clients/import", content=b"Cognome,Email\nRossi,r@example.com\n")

    assert (response.status_code, response.json()["code"]) == (422, "import_name_column_missing")


async def test_preview_without_a_name_column_offers_the_columns(api):
    response = await api.post(
        "/clients/import?dry_run=true", content=b"Cognome,Email\nRossi,r@example.com\n"
    )

    assert [column["field"] for column in response.json()["columns"]] == ["ignored", "email"]


@given(
    st.sampled_from(["", "Name,Phone,Birthday,Email\n", "Birthday\n", "BEGIN:VCARD\n"]),
    st.lists(st.sampled_from(FRAGMENTS), max_size=40),
)
def test_arbitrary_text_is_planned_or_refused(prefix, fragments):
    content = (prefix + "".join(fragments)).encode()

    try:
        result = plan_import(content, ImportOptions(), [], country="FR", today=TODAY).result
    except ApiError as error:
        outcome_is_clear = error.body.code.startswith("import_")
    else:
        outcome_is_clear = all(row.first_name or row.problems for row in result.rows)

    assert outcome_is_clear

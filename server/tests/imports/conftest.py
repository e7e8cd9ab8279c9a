from datetime import date

import pytest

from calendula.imports.planning import plan_import
from calendula.imports.schemas import ImportOptions

TODAY = date(2027, 3, 1)


@pytest.fixture
def plan_file():
    """Plan the import of bytes, or of text saved as UTF-8, into a practice without clients."""

    def plan(content, country="FR", **options):
        content = content.encode() if isinstance(content, str) else content
        return plan_import(content, ImportOptions(**options), [], country=country, today=TODAY)

    return plan


@pytest.fixture
def read_rows(plan_file):
    return lambda content, **options: plan_file(content, **options).result.rows


@pytest.fixture
def read_cell(read_rows):
    """Return the preview row of a client who has `text` in the column `header`."""

    def read(header, text, **options):
        quoted_text = text.replace('"', '""')
        [row] = read_rows(f'First name,{header}\nZoé,"{quoted_text}"\n', **options)
        return row

    return read

import gzip
import shutil
from pathlib import Path

import httpx
import pytest

from calendula.main import create_app
from tests.support.settings import build_settings

SHELL_TEMPLATE_PATH = Path(__file__).parents[3] / "site/public/index.html"
FILE_CONTENTS = {
    "_expo/static/js/web/index-1a2b.js": b"bundle",
    "_expo/static/js/web/index-1a2b.js.br": b"brotli bundle",
    "_expo/static/js/web/index-1a2b.js.gz": gzip.compress(b"bundle"),
    "_expo/static/js/web/en-3c4d.js": b"English",
    "_expo/static/js/web/fr-5e6f.js": b"French",
    "fonts/Feather.woff2": b"font",
    "metadata.json": b"{}",
}


@pytest.fixture(scope="session")
def site_directory(tmp_path_factory):
    """A small export around the real `index.html`."""
    directory = tmp_path_factory.mktemp("site")
    shutil.copy(SHELL_TEMPLATE_PATH, directory)
    for name, content in FILE_CONTENTS.items():
        (directory / name).parent.mkdir(parents=True, exist_ok=True)
        (directory / name).write_bytes(content)
    return directory


@pytest.fixture
async def create_site_http(app, clock, site_directory):
    """Build an HTTP client of an API that serves `site_directory`."""
    site_apps = []

    def create(database_url):
        site_app = create_app(build_settings(database_url, site_directory=site_directory), clock)
        site_apps.append(site_app)
        transport = httpx.ASGITransport(site_app)
        return httpx.AsyncClient(transport=transport, base_url="http://site.test")

    yield create
    for site_app in site_apps:
        await site_app.state.engine.dispose()


@pytest.fixture
def site_http(create_site_http, database_url):
    return create_site_http(database_url)

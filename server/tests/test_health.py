import httpx

from calendula.main import create_app
from tests.support.processes import find_free_port
from tests.support.settings import build_settings


async def test_health_runs_one_query(http, record_queries):
    with record_queries() as statements:
        response = await http.get("/health")

    assert response.status_code == 200
    assert statements == ["SELECT 1"]


async def test_health_reports_an_unreachable_database():
    app = create_app(build_settings(f"postgresql://127.0.0.1:{find_free_port()}/calendula"))
    http = httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api.test")

    response = await http.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")

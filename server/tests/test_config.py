import subprocess
import sys

import pytest

from calendula.config import Settings, load_production_settings
from dev.databases import SERVER_DIRECTORY
from tests.support.processes import TIMEOUT_SECONDS, find_free_port
from tests.support.settings import ENVIRONMENT


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_keys_are_separated_by_commas(monkeypatch):
    key = ENVIRONMENT["ENCRYPTION_KEYS"]
    monkeypatch.setenv("ENCRYPTION_KEYS", f"{key}, {key}")

    keys = load_production_settings().encryption_keys

    assert [item.get_secret_value() for item in keys] == [key, key]


@pytest.mark.parametrize(
    "name", ["JWT_SECRET", "ENCRYPTION_KEYS", "PUBLIC_URL", "SMTP_HOST", "MAIL_FROM"]
)
def test_production_refuses_to_start_without_a_required_setting(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_production_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("PUBLIC_URL", "http://calendula.example"),
        ("API_URL", "http://calendula.example"),
        ("JWT_SECRET", "short-secret"),
        ("ENCRYPTION_KEYS", "not-a-key"),
        ("DATABASE_URL", "mysql://user:secret@localhost/calendula"),
    ],
)
def test_production_names_an_invalid_setting_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as refusal:
        load_production_settings()

    assert value not in str(refusal.value)


def test_a_server_with_several_workers_exits_without_its_secret(monkeypatch):
    monkeypatch.delenv("JWT_SECRET")
    command = [sys.executable, "-m", "uvicorn", "--workers", "2", "--port", str(find_free_port())]

    result = subprocess.run(
        [*command, "--factory", "calendula.main:create_production_app"],
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert "failed to start, stopping the parent process" in result.stderr
    assert "JWT_SECRET: Field required" in result.stderr

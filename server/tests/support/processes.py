import asyncio
import os
import socket
import sys

import httpx

from dev.databases import SERVER_DIRECTORY
from dev.uvicorn_log import find_listening_port
from tests.support.settings import ENVIRONMENT

TIMEOUT_SECONDS = 120


async def wait_until(read_result):
    """Poll an async function until its result is truthy, and return that result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if result := await read_result():
                return result
            await asyncio.sleep(0.05)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ApiProcess:
    """A uvicorn process on a loopback port. It can be killed and started again, on a new port."""

    def __init__(self, database_url, now, log_path):
        self.http = httpx.AsyncClient(timeout=TIMEOUT_SECONDS, trust_env=False)
        self.log_path = log_path
        self.environment = {
            **os.environ,
            **ENVIRONMENT,
            "DATABASE_URL": database_url,
            "FIXED_NOW": now.isoformat(),
        }
        self.process = None

    async def start(self):
        with self.log_path.open("wb") as log_file:
            self.process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "uvicorn", "--port", "0"),
                *("--factory", "tests.support.process_app:create_process_app"),
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
            )
        port = await wait_until(self._read_port)
        self.http.base_url = f"http://127.0.0.1:{port}"
        await wait_until(self.is_healthy)

    async def _read_port(self):
        log = self.log_path.read_text()
        assert self.process.returncode is None, log
        return find_listening_port(log)

    async def is_healthy(self):
        return (await self.http.get("/health")).is_success

    async def kill(self):
        if self.process is not None and self.process.returncode is None:
            self.process.kill()
            await self.process.wait()

import asyncio
import os
import socket
import sys

import httpx

from dev.databases import SERVER_DIRECTORY
from tests.support.settings import ENVIRONMENT

TIMEOUT_SECONDS = 120


async def wait_until(is_satisfied):
    """Poll an async predicate until it holds."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await is_satisfied():
                return
            await asyncio.sleep(0.05)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ApiProcess:
    """A uvicorn process on a loopback port. It can be stopped and started again on that port."""

    def __init__(self, database_url, now, log_path):
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.http = httpx.AsyncClient(base_url=self.url, timeout=TIMEOUT_SECONDS, trust_env=False)
        self.log_path = log_path
        self.environment = {
            **os.environ,
            **ENVIRONMENT,
            "DATABASE_URL": database_url,
            "FIXED_NOW": now.isoformat(),
        }
        self.process = None

    async def start(self):
        with self.log_path.open("ab") as log_file:
            self.process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "uvicorn", "--port", str(self.port)),
                *("--factory", "tests.support.process_app:create_process_app"),
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
            )
        await wait_until(self.is_healthy)

    async def is_healthy(self):
        assert self.process.returncode is None, self.log_path.read_text()
        try:
            return (await self.http.get("/health")).is_success
        except httpx.ConnectError:
            return False

    async def kill(self):
        if self.process is not None and self.process.returncode is None:
            self.process.kill()
            await self.process.wait()

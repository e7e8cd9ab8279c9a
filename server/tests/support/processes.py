import asyncio
import os
import re
import socket
import sys

import httpx

from dev.databases import SERVER_DIRECTORY
from tests.support.settings import ENVIRONMENT

TIMEOUT_SECONDS = 120
URL_PATTERN = re.compile(r"Uvicorn running on (http://\S+) ")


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
    """A uvicorn process on a loopback port. It can be killed and started again.

    The process picks its own port. A port chosen before the start can go to a parallel test's
    process, which then answers this test's requests from another database.
    """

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
        self.http.base_url = await wait_until(self._read_url)
        await wait_until(self.is_healthy)

    async def _read_url(self):
        log = self.log_path.read_text()
        assert self.process.returncode is None, log
        match = URL_PATTERN.search(log)
        return match and match[1]

    async def is_healthy(self):
        return (await self.http.get("/health")).is_success

    async def kill(self):
        if self.process is not None and self.process.returncode is None:
            self.process.kill()
            await self.process.wait()

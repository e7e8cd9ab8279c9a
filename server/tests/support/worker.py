import asyncio
import os
import signal
import sys

from dev.databases import SERVER_DIRECTORY
from tests.support.settings import ENVIRONMENT


class WorkerProcess:
    """The production Celery worker with its beat, on the system clock."""

    def __init__(self, database_url, smtp_port, log_path):
        self.log_path = log_path
        self.environment = {
            **os.environ,
            **ENVIRONMENT,
            "DATABASE_URL": database_url,
            "SMTP_PORT": str(smtp_port),
        }
        self.process = None

    async def start(self):
        with self.log_path.open("ab") as log_file:
            self.process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "celery", "--app", "calendula.worker", "worker", "--beat"),
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    async def kill(self):
        """Kill the process group, which includes beat."""
        if self.process is not None and self.process.returncode is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            await self.process.wait()

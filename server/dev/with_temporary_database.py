"""Runs a command with DATABASE_URL set to a migrated database that is dropped afterwards."""

import os
import signal
import subprocess
import sys

from dev.databases import create_temporary_database


def run_command(command: list[str]) -> int:
    with create_temporary_database() as database_url:
        # SIGINT reaches the whole process group: the command handles it, and this process waits.
        signal.signal(signal.SIGINT, lambda _signal_number, _frame: None)
        return subprocess.call(command, env={**os.environ, "DATABASE_URL": database_url})


if __name__ == "__main__":
    sys.exit(run_command(sys.argv[1:]))

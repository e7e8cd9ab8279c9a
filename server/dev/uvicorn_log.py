"""Reads the port of a uvicorn process that was started with `--port 0`.

A port chosen before the start can go to a parallel process, which then answers in its place.
"""

import re

_PORT_PATTERN = re.compile(r"Uvicorn running on http://\S+:(\d+) ")


def find_listening_port(log: str) -> int | None:
    match = _PORT_PATTERN.search(log)
    return int(match[1]) if match else None

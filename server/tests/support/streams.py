import json
from contextlib import asynccontextmanager


class EventStream:
    def __init__(self, response):
        self.lines = response.aiter_lines()

    async def read_event(self):
        """Return the next event's name and data, or None when the server ends the stream."""
        name = None
        async for line in self.lines:
            field, _, value = line.partition(": ")
            if field == "event":
                name = value
            elif field == "data":
                return name, json.loads(value)
        return None


@asynccontextmanager
async def open_event_stream(process, headers):
    async with process.http.stream("GET", "/events", headers=headers) as response:
        assert response.status_code == 200, (await response.aread(), process.log_path.read_text())
        stream = EventStream(response)
        assert await anext(stream.lines) == ": connected"
        yield stream

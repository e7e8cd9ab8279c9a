class FakePushSender:
    """Records each push as a `(devices, message)` pair, or raises `error` when it is set."""

    def __init__(self):
        self.pushes = []
        self.error = None

    async def send_push(self, devices, message):
        if self.error:
            raise self.error
        self.pushes.append((list(devices), message))

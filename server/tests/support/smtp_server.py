from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

UNKNOWN_MAILBOX = "unknown@example.com"


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address == UNKNOWN_MAILBOX:
            return "550 No such mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(port, **options):
    """Serve SMTP on loopback, and yield the handler that collects the messages."""
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=port, **options)
    controller.start()
    try:
        yield controller.handler
    finally:
        controller.stop()

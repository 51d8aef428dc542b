import asyncio
from contextlib import suppress


class TcpProxy:
    """Forwards a loopback port to a server, so that a test can cut and restore the connection."""

    def __init__(self, target_host, target_port):
        self.port = 0
        self._target = (target_host, target_port)
        self._writers = []

    async def start(self):
        self._server = await asyncio.start_server(self._forward_connection, "127.0.0.1", self.port)
        self.port = self._server.sockets[0].getsockname()[1]

    def stop(self):
        self._server.close()
        for writer in self._writers:
            writer.close()

    async def _forward_connection(self, client_reader, client_writer):
        self._writers.append(client_writer)
        target_reader, target_writer = await asyncio.open_connection(*self._target)
        await asyncio.gather(
            _copy_stream(client_reader, target_writer), _copy_stream(target_reader, client_writer)
        )


async def _copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
    writer.close()

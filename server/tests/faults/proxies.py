"""Loopback TCP proxies that inject faults, so that the servers behind them are never touched."""

import asyncio
import socket
import struct
from contextlib import suppress
from dataclasses import dataclass

CHUNK_BYTES = 64 * 1024


@dataclass(eq=False)
class ProxiedConnection:
    writers: list[asyncio.StreamWriter]
    is_silent: bool = False


class TcpProxy:
    def __init__(self, open_upstream):
        self.open_upstream = open_upstream
        self.connections = []
        self.server = None
        self.reset_faults()
        # Bound but not listening: it keeps the port, and refuses connections, while stopped.
        self.port_reservation = socket.socket()
        self.port_reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        self.port_reservation.bind(("127.0.0.1", 0))
        self.port = self.port_reservation.getsockname()[1]

    async def __aenter__(self):
        await self.restore()
        return self

    async def __aexit__(self, *_):
        self.stop()
        self.port_reservation.close()

    def reset_faults(self):
        self.is_silent = False
        self.silence_trigger = None
        self.rejection = None

    async def restore(self):
        """Forward new connections again. Those that were silenced stay silent."""
        self.reset_faults()
        if self.server is None:
            self.server = await asyncio.start_server(self.serve_client, "127.0.0.1", self.port)

    def drop_connections(self):
        for connection in self.connections:
            for writer in connection.writers:
                writer.transport.abort()
        self.connections.clear()

    def stop(self):
        """Drop the connections and refuse new ones."""
        if self.server is not None:
            self.server.close()
            self.server = None
        self.drop_connections()

    def silence(self):
        """Discard all data and hide every close, like a network partition."""
        self.is_silent = True
        for connection in self.connections:
            connection.is_silent = True

    def silence_after(self, trigger: bytes):
        """Forward the next data that contains `trigger`, then become silent."""
        self.silence_trigger = trigger

    def reject_connections(self, reply: bytes):
        """Drop the connections, and answer the first message of each new one with `reply`."""
        self.rejection = reply
        self.drop_connections()

    async def serve_client(self, reader, writer):
        connection = ProxiedConnection([writer], self.is_silent)
        self.connections.append(connection)
        if rejection := self.rejection:
            with suppress(OSError):
                await reader.read(CHUNK_BYTES)
                writer.write(rejection)
            writer.close()
        elif not connection.is_silent:
            upstream_reader, upstream_writer = await self.open_upstream()
            connection.writers.append(upstream_writer)
            await asyncio.gather(
                self.forward_data(connection, reader, upstream_writer),
                self.forward_data(connection, upstream_reader, writer),
            )

    async def forward_data(self, connection, reader, writer):
        with suppress(OSError):
            while data := await reader.read(CHUNK_BYTES):
                if connection.is_silent:
                    continue
                writer.write(data)
                if self.silence_trigger and self.silence_trigger in data:
                    self.silence()
        if not connection.is_silent:
            writer.close()


def encode_fatal_error(sqlstate):
    """Return the ErrorResponse message with which PostgreSQL refuses a connection."""
    fields = f"SFATAL\0VFATAL\0C{sqlstate}\0Mconnection refused by the test\0\0".encode()
    return b"E" + struct.pack("!i", len(fields) + 4) + fields

"""A loopback proxy that makes PostgreSQL appear to stop and start, without touching the server."""

import select
import socket
import socketserver
import threading
from contextlib import suppress

from tests.helpers.servers import HOST

POLL_SECONDS = 0.02


class DatabaseProxy(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, engine):
        super().__init__((HOST, 0), ForwardingHandler)
        with engine.connect() as connection:
            info = connection.connection.driver_connection.info
            self._database_host, self._database_port = info.host, info.port
        url = engine.url.difference_update_query(["host", "port"])
        self.database_url = url.set(host=HOST, port=self.server_address[1]).render_as_string(False)
        self.is_running = True
        self.client_sockets = set()
        threading.Thread(target=self.serve_forever, args=(POLL_SECONDS,), daemon=True).start()

    def stop_database(self):
        self.is_running = False
        for client_socket in list(self.client_sockets):
            with suppress(OSError):
                client_socket.shutdown(socket.SHUT_RDWR)

    def start_database(self):
        self.is_running = True

    def connect_to_database(self):
        if not self._database_host.startswith("/"):
            return socket.create_connection((self._database_host, self._database_port))
        database_socket = socket.socket(socket.AF_UNIX)
        database_socket.connect(f"{self._database_host}/.s.PGSQL.{self._database_port}")
        return database_socket


class ForwardingHandler(socketserver.BaseRequestHandler):
    def handle(self):
        self.server.client_sockets.add(self.request)
        if not self.server.is_running:
            return
        with self.server.connect_to_database() as database_socket, suppress(OSError):
            peer_by_socket = {self.request: database_socket, database_socket: self.request}
            while True:
                for source in select.select(list(peer_by_socket), [], [])[0]:
                    data = source.recv(65536)
                    if not data:
                        return
                    peer_by_socket[source].sendall(data)

import socket
import threading
from collections.abc import Iterator
from contextlib import contextmanager

from flask import Flask
from werkzeug.serving import WSGIRequestHandler, make_server

LOOPBACK_HOST = "127.0.0.1"


class SilentRequestHandler(WSGIRequestHandler):
    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Write no access log."""


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        port: int = server.getsockname()[1]
        return port


@contextmanager
def serve_in_thread(app: Flask, *, host: str = LOOPBACK_HOST, port: int = 0) -> Iterator[str]:
    """Serve `app` and yield its URL. Port 0 selects a free port."""
    server = make_server(host, port, app, threaded=True, request_handler=SilentRequestHandler)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    try:
        yield f"http://{host}:{server.port}"
    finally:
        server.shutdown()

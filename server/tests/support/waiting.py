import socket
import time

from dev.local_servers import LOOPBACK_HOST


def wait_until(condition, timeout_seconds=60, interval_seconds=0.01):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        assert time.monotonic() < deadline, f"{condition} is false after {timeout_seconds} seconds"
        time.sleep(interval_seconds)


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0

from contextlib import contextmanager
from unittest.mock import patch

from flask import current_app


class FakeSocketEmitter:
    def __init__(self):
        self.invalidations = set()

    def emit_event(self, _name, payload, rooms):
        self.invalidations |= {(room, item) for room in rooms for item in payload["resources"]}


@contextmanager
def record_invalidations():
    """Yield a set that receives a (room, resource) pair for each invalidation in the block."""
    emitter = FakeSocketEmitter()
    with patch.dict(current_app.extensions, socket_emitter=emitter):
        yield emitter.invalidations

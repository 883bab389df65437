"""Entry point of the socket process: `gunicorn --worker-class gevent fanfold.socket_wsgi:app`.

Do not pass `--preload`: the worker must patch the standard library before this import.
"""

from fanfold.sockets.server import SocketServer
from fanfold.wsgi import app

SocketServer(app, async_mode="gevent").start_room_refresh()

"""The production application, with sockets in the same process and CORS for the preview."""

import logging

from flask_cors import CORS

from fanfold.sockets.server import SocketServer
from fanfold.wsgi import app

SocketServer(app, async_mode="threading").start_room_refresh()
CORS(app, origins=r"http://(localhost|127\.0\.0\.1):\d+$", max_age=3600)
# The application logs each request itself.
logging.getLogger("werkzeug").setLevel(logging.ERROR)

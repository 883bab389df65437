"""The production application, with the CORS headers that the browser preview needs."""

import logging

from flask_cors import CORS

from fanfold.wsgi import app

CORS(app, origins=r"http://(localhost|127\.0\.0\.1):\d+$", max_age=3600)
# The application logs each request itself.
logging.getLogger("werkzeug").setLevel(logging.ERROR)

"""The production application, with sockets in the same process and support for the preview."""

import base64
import hashlib
import logging

from flask import Response
from flask_cors import CORS

from fanfold.sockets.server import SocketServer
from fanfold.wsgi import app

REPORT_URL_SCRIPT = b"parent.postMessage({ pageUrl: location.href }, '*')"
REPORT_URL_SCRIPT_HASH = base64.b64encode(hashlib.sha256(REPORT_URL_SCRIPT).digest()).decode()


@app.after_request
def allow_preview_frame(response: Response) -> Response:
    """Let the preview's stand-in for a WebView frame a page and read its URL."""
    if response.mimetype == "text/html" and response.data:
        policy = response.content_security_policy
        policy.frame_ancestors = "http://localhost:* http://127.0.0.1:*"
        policy.script_src = f"{policy.script_src or ''} 'sha256-{REPORT_URL_SCRIPT_HASH}'"
        response.data += b"<script>" + REPORT_URL_SCRIPT + b"</script>"
    return response


SocketServer(app, async_mode="threading").start_room_refresh()
CORS(app, origins=r"http://(localhost|127\.0\.0\.1):\d+$", max_age=3600)
# The application logs each request itself.
logging.getLogger("werkzeug").setLevel(logging.ERROR)

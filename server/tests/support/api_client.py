import threading

from flask import current_app
from flask.testing import FlaskClient

from fanfold.auth.tokens import create_tokens, start_auth_session


class ApiClient(FlaskClient):
    """Signs each request with a new access token, so that tests can advance the clock."""

    def __init__(self, app, session, auth_session):
        super().__init__(app, app.response_class)
        self._session = session
        self._auth_session = auth_session

    def open(self, *args, headers=None, **kwargs):
        if threading.current_thread() is threading.main_thread():
            # Publishes the test's changes to the request and expires the test's entities.
            self._session.commit()
        # A separate app context keeps `flask.g` from carrying over between requests.
        with self.application.app_context():
            headers = {**self.get_authorization_header(), **(headers or {})}
            return super().open(*args, headers=headers, **{"buffered": True, **kwargs})

    def get_authorization_header(self):
        if self._auth_session is None:
            return {}
        return {"Authorization": f"Bearer {create_tokens(self._auth_session).access_token}"}


def create_client(session, user_id=None):
    """Return a client that is signed in as `user_id`, or a guest's client."""
    auth_session = None
    if user_id is not None:
        auth_session = start_auth_session(session, user_id)
        session.expunge(auth_session)
        session.commit()
    return ApiClient(current_app._get_current_object(), session, auth_session)

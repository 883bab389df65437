from typing import Any

from flask import current_app
from sqlalchemy import select

from fanfold.auth.models import Role, User
from fanfold.auth.tokens import create_tokens, start_auth_session
from fanfold.core.database import create_session

# Parsed JSON has no static type.
JsonObject = dict[str, Any]


class SeedClient:
    """Calls the API in this process as one user. A user that does not exist is created as a fan."""

    def __init__(self, email: str, display_name: str = "") -> None:
        with create_session() as session, session.begin():
            user = session.scalar(select(User).where(User.email == email))
            if user is None:
                user = User(email=email, display_name=display_name, roles=[Role.FAN])
                session.add(user)
                session.flush()
            self._auth_session = start_auth_session(session, user.id)
        self.email = email

    def send_request(
        self, route: str, body: JsonObject | None = None, headers: dict[str, str] | None = None
    ) -> JsonObject:
        """Call `route`, such as "POST /orders", and return the response body."""
        method, path = route.split()
        access_token = create_tokens(self._auth_session).access_token
        all_headers = {"Authorization": f"Bearer {access_token}", **(headers or {})}
        with current_app.app_context():
            client = current_app.test_client()
            response = client.open(path, method=method, json=body, headers=all_headers)
        if response.status_code >= 400:
            raise RuntimeError(f"{route} returned status {response.status_code}: {response.text}")
        return response.get_json(silent=True) or {}

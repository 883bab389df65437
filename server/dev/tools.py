"""The inbox page, and the endpoints with which the app's tests prepare the server."""

from collections.abc import Mapping
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from flask import Flask, Response, jsonify, render_template, request

from dev.mail_inbox import MailInbox
from fanfold.auth.models import Role
from fanfold.auth.schemas import Account, SignInResponse
from fanfold.auth.tokens import create_tokens, start_auth_session
from fanfold.auth.users import register_user
from fanfold.checkout.settlement import expire_payment
from fanfold.core.database import create_session
from fanfold.orders.models import Order


def create_tools_app(fanfold_app: Flask, inbox: MailInbox) -> Flask:
    app = Flask(__name__)
    # Refuses web pages that point a domain of their own at the loopback address.
    app.config["TRUSTED_HOSTS"] = ["localhost", "127.0.0.1"]

    @app.get("/")
    def show_inbox() -> str:
        return render_template("inbox.html", emails=inbox.emails[-50:][::-1])

    @app.get("/emails")
    def list_emails() -> Response:
        emails = inbox.get_emails(request.args["recipient"])
        return jsonify([{"subject": email.subject, "text": email.text} for email in emails])

    @app.post("/sign-ins")
    def sign_in_without_code() -> Mapping[str, object]:
        body = request.get_json()
        with fanfold_app.app_context(), create_session() as session, session.begin():
            user = register_user(session, body["email"], Role(body["role"]))
            tokens = create_tokens(start_auth_session(session, user.id))
        response = SignInResponse(tokens=tokens, account=Account.model_validate(user))
        return response.model_dump(mode="json")

    @app.post("/commands")
    def run_command() -> Mapping[str, object]:
        arguments = request.get_json()["arguments"]
        with fanfold_app.app_context():
            result = fanfold_app.test_cli_runner().invoke(args=arguments)
        return {"exitCode": result.exit_code, "output": result.output}

    @app.post("/orders/<uuid:order_id>/expire")
    def expire_order_payment(order_id: UUID) -> Response:
        """Run the timeout of one payment as if the time were `now`."""
        now = datetime.fromisoformat(request.get_json()["now"])
        with fanfold_app.app_context(), create_session() as session, session.begin():
            expire_payment(session, session.get_one(Order, order_id).payment_id, now)
        return Response(status=HTTPStatus.NO_CONTENT)

    return app

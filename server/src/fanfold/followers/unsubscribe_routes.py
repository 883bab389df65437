from http import HTTPStatus

from flask import Blueprint, Response
from sqlalchemy import select

from fanfold.core.database import create_session, fetch_one
from fanfold.core.errors import NotFoundError
from fanfold.core.pages import render_page
from fanfold.followers.unsubscribe import (
    EmailSubscription,
    cancel_subscription,
    parse_unsubscribe_token,
)
from fanfold.shops.models import Shop

blueprint = Blueprint("unsubscribe", __name__, template_folder="templates")


@blueprint.get("/unsubscribe/<token>")
def show_unsubscribe_form(token: str) -> Response:
    """Change nothing, because mail scanners request every link in an email."""
    return _render_subscription("followers/unsubscribe_form.html", parse_unsubscribe_token(token))


@blueprint.post("/unsubscribe/<token>")
def submit_unsubscribe_form(token: str) -> Response:
    """Handle the form, or a mail client's one-click request (RFC 8058)."""
    subscription = parse_unsubscribe_token(token)
    with create_session() as session:
        cancel_subscription(session, subscription)
        session.commit()
    return _render_subscription("followers/unsubscribed.html", subscription)


@blueprint.errorhandler(NotFoundError)
def show_invalid_token_page(_error: NotFoundError) -> Response:
    return render_page("followers/invalid_token.html", status=HTTPStatus.NOT_FOUND)


def _render_subscription(template_name: str, subscription: EmailSubscription) -> Response:
    with create_session() as session:
        shop_name = fetch_one(session, select(Shop.display_name).filter_by(id=subscription.shop_id))
    return render_page(template_name, shop_name=shop_name, topic=subscription.topic)

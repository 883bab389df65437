from http import HTTPStatus

from flask import Blueprint, Response, stream_with_context
from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.core.api import api_route
from fanfold.core.pagination import Keyset, Page, PageQuery
from fanfold.payouts.accounts import confirm_account_change, start_account_change
from fanfold.payouts.earnings_csv import stream_earnings_csv
from fanfold.payouts.models import Payout
from fanfold.payouts.overview import build_payout_overview
from fanfold.payouts.schemas import (
    CreatePayoutRequest,
    CreatorPayout,
    EarningsEntry,
    MaskedPayoutAccount,
    PayoutAccountRequest,
    PayoutOverview,
    SavePayoutAccountRequest,
)
from fanfold.payouts.service import create_payout
from fanfold.payouts.statement import fetch_statement_page
from fanfold.shops.access import require_own_shop

PAYOUT_KEYSET = Keyset(Payout.number)

blueprint = Blueprint("payouts", __name__)


@api_route(blueprint, "GET", "/payouts/overview")
def get_payout_overview(session: Session) -> PayoutOverview:
    """Return the balance in each currency and the masked payout account."""
    return build_payout_overview(session, require_own_shop(session))


@api_route(blueprint, "POST", "/payouts/account/code")
def send_payout_account_code(session: Session, json: PayoutAccountRequest) -> None:
    """Validate the account without saving it, and email the code that saving requires."""
    start_account_change(session, require_own_shop(session), json.build_destination())


@api_route(blueprint, "PUT", "/payouts/account")
def save_payout_account(session: Session, json: SavePayoutAccountRequest) -> MaskedPayoutAccount:
    """Set or replace the payout account."""
    shop = require_own_shop(session)
    destination = json.build_destination()
    confirm_account_change(session, shop, destination, json.code)
    return MaskedPayoutAccount.model_validate(destination)


@api_route(blueprint, "POST", "/payouts", status=HTTPStatus.CREATED)
def request_payout(session: Session, json: CreatePayoutRequest) -> CreatorPayout:
    """Pay out the available balance in one currency. The code of a 409 is a PayoutRefusal."""
    payout = create_payout(session, require_own_shop(session), json.currency)
    return CreatorPayout.model_validate(payout)


@api_route(blueprint, "GET", "/payouts")
def list_payouts(session: Session, query: PageQuery) -> Page[CreatorPayout]:
    """List the shop's payouts, newest first."""
    statement = select(Payout).where(Payout.shop_id == require_own_shop(session).id)
    payouts, next_cursor = PAYOUT_KEYSET.fetch_entities(session, statement, query)
    items = [CreatorPayout.model_validate(payout) for payout in payouts]
    return Page[CreatorPayout](items=items, next_cursor=next_cursor)


@api_route(blueprint, "GET", "/earnings")
def list_earnings(session: Session, query: PageQuery) -> Page[EarningsEntry]:
    """List every change of the shop's balance, newest first."""
    return fetch_statement_page(session, require_own_shop(session).id, query)


@api_route(blueprint, "GET", "/earnings/export")
def export_earnings(session: Session) -> Response:
    """Stream the shop's orders and earnings as CSV."""
    shop = require_own_shop(session)
    return Response(
        stream_with_context(stream_earnings_csv(shop.id, shop.time_zone)),
        mimetype="text/csv",
        headers={"Content-Disposition": f"attachment; filename={shop.slug}-earnings.csv"},
    )

from fanfold.core.clock import get_current_time
from fanfold.core.money import Currency
from fanfold.ledger.service import set_clearing_time
from fanfold.payouts.models import PayoutAccount, PayoutDestination, PayoutMethod
from fanfold.payouts.service import create_payout
from tests.factories.catalog import create_variant
from tests.factories.orders import create_delivered_order

CREATOR_IBAN = "NL91ABNA0417164300"


def build_bank_destination(iban=CREATOR_IBAN):
    return PayoutDestination(method=PayoutMethod.BANK, identifier=iban, holder_name="Maya Lindner")


def build_paypal_destination(email="maya@example.com"):
    return PayoutDestination(method=PayoutMethod.PAYPAL, identifier=email)


def set_payout_account(session, shop, destination=None):
    destination = destination or build_bank_destination()
    session.merge(PayoutAccount(shop_id=shop.id, destination=destination))
    session.commit()


def create_cleared_order(session, shop, **product_overrides):
    """Create a delivered order whose earnings, 2500 by default, are available."""
    order = create_delivered_order(session, create_variant(session, shop, **product_overrides))
    set_clearing_time(session, order.id, get_current_time())
    session.commit()
    return order


def create_pending_payout(session, shop, destination=None, currency=Currency.EUR):
    """Create a payout of 2500, to a bank account by default."""
    create_cleared_order(session, shop, currency=currency)
    set_payout_account(session, shop, destination)
    payout = create_payout(session, shop, currency)
    session.commit()
    return payout

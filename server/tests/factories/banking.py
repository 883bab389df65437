from uuid import uuid4

from fanfold.core.clock import get_current_time
from fanfold.payments.business_days import add_business_days, get_end_of_day, get_target_date
from fanfold.payments.models import BankAccount, Payment, PaymentMethod, SepaMandate
from tests.factories.catalog import create_variant
from tests.factories.orders import create_pending_order
from tests.support.database import save_entity

BUYER_IBAN = "DE89370400440532013000"


def create_sepa_order(session, shop, *, iban=BUYER_IBAN, holder_name="Sam Weber"):
    """Create a pending order of EUR 29.75 with a signed mandate."""
    order = create_pending_order(session, create_variant(session, shop))
    today = get_target_date(get_current_time())
    payment = session.get_one(Payment, order.payment_id)
    payment.method = PaymentMethod.SEPA
    payment.expires_at = get_end_of_day(add_business_days(today, 5))
    mandate = SepaMandate(
        payment_id=payment.id,
        reference=uuid4().hex.upper(),
        bank_account=BankAccount(holder_name=holder_name, iban=iban),
        accepted_text="I authorize this debit.",
        signed_at=get_current_time(),
        collection_date=add_business_days(today, 2),
    )
    save_entity(session, mandate)
    return order

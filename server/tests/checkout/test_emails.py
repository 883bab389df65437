from sqlalchemy import select

from dev.fake_paypal.orders import Outcome
from fanfold.catalog.models import Tier
from fanfold.checkout.settlement import fail_payment, record_collection
from fanfold.payments.models import Payment
from tests.factories.catalog import create_variant
from tests.support.background import run_outbox
from tests.support.checkout import build_line, complete_payment, confirm_payment


def find_emails(session, inbox, user, subject_part):
    run_outbox(session)
    return [email for email in inbox.get_emails(user.email) if subject_part in email.subject]


def test_two_parcels_get_one_confirmation(
    session, inbox, fan, fan_client, fake_paypal, shop, variant
):
    premium_variant = create_variant(session, shop, tier=Tier.PREMIUM, fulfillment_stock=1)

    complete_payment(fan_client, fake_paypal, build_line(variant), build_line(premium_variant))

    [email] = find_emails(session, inbox, fan, "Your order from Run With Me is confirmed")
    assert "ships in 2 parcels" in email.text
    assert "€59.50" in email.text


def test_decline_email_has_the_reason(session, inbox, fan, fan_client, fake_paypal, payment):
    fake_paypal.orders.approve_order(payment["paypalOrderId"], Outcome.DECLINED)

    confirm_payment(fan_client, payment)

    [email] = find_emails(session, inbox, fan, "didn't go through")
    assert "Your bank or card declined the payment." in email.text


def test_abandoned_payment_sends_no_email(session, inbox, fan_client, payment):
    fan_client.post(f"/orders/{payment['orderId']}/abandon")

    run_outbox(session)

    assert inbox.emails == []


def test_sepa_prenotification_identifies_the_debit(session, inbox, fan, sepa_payment):
    [email] = find_emails(session, inbox, fan, "Direct debit of €29.75 on March 31, 2027")

    assert sepa_payment["sepaDebit"]["mandateReference"] in email.text
    assert "DE98ZZZ09999999999" in email.text


def test_buyer_is_emailed_about_the_refund_of_a_late_collection(session, inbox, fan, sepa_payment):
    payment_id = session.scalar(select(Payment.id))
    fail_payment(session, payment_id, "Timed out")

    record_collection(session, payment_id)

    assert len(find_emails(session, inbox, fan, "We're refunding your payment of €29.75")) == 1

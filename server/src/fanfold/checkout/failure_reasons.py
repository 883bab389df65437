"""Why a payment failed, in the buyer's words."""

ABANDONED = "You cancelled the payment."
REPLACED = "You started a new checkout, which replaced this one."
EXPIRED = "The payment wasn't completed in time, so the items are no longer held."
DEBIT_TIMED_OUT = "The direct debit didn't reach us in time."
NOT_STARTED = "The payment couldn't be started. Check your address or pay another way."
NOT_AUTHENTICATED = "Your bank couldn't confirm that it's you. Try again or use another card."
DECLINED = "The payment was declined. Try another card or payment method."

WRONG_SECURITY_CODE = "The card's security code is wrong. Check it and try again."

# Keyed by PayPal's issue or the card processor's response code. The codes for fraud and for lost
# or stolen cards are omitted on purpose, so that the response reveals no fraud detection.
REASON_BY_DECLINE_CODE = {
    "INSTRUMENT_DECLINED": "Your bank or card declined the payment. Try another way to pay.",
    "PAYER_CANNOT_PAY": "Your PayPal account can't make this payment. Try another way to pay.",
    "TRANSACTION_REFUSED": "PayPal refused the payment. Try another way to pay.",
    "PAYER_ACTION_REQUIRED": "The payment needs your approval again. Try once more.",
    "00N7": WRONG_SECURITY_CODE,
    "1330": "The card number isn't valid. Check it and try again.",
    "5110": WRONG_SECURITY_CODE,
    "5120": "The card has insufficient funds. Try another card.",
    "5400": "The card has expired. Try another card.",
    "5650": NOT_AUTHENTICATED,
}


def describe_decline(code: str | None) -> str:
    return REASON_BY_DECLINE_CODE.get(code or "", DECLINED)

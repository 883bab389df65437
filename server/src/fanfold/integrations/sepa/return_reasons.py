"""Explains the ISO 20022 reason code of a returned debit or transfer to the account holder."""

UNSPECIFIED_RETURN_CODE = "MS03"
REASON_BY_RETURN_CODE = {
    "AC01": "The bank doesn't recognize this IBAN.",
    "AC04": "The bank account is closed.",
    "AC06": "The bank account is blocked.",
    "AG01": "The bank account doesn't allow this kind of payment.",
    "AM04": "There wasn't enough money in the bank account.",
    "BE01": "The name doesn't match the bank account.",
    "MD01": "The account holder told the bank that the debit wasn't authorized.",
    "MD06": "The account holder asked the bank to return the debit.",
    "MS02": "The account holder refused the payment.",
    "SL01": "The bank account is set to block this direct debit.",
}
DEFAULT_RETURN_REASON = "The bank returned the payment."


def get_return_reason(return_code: str) -> str:
    return REASON_BY_RETURN_CODE.get(return_code, DEFAULT_RETURN_REASON)

import pytest

from fanfold.integrations.paypal.orders import AuthenticationResult, PayPalOrder


@pytest.mark.parametrize(
    ("liability_shift", "three_d_secure", "expected_has_failed"),
    [
        (None, None, False),
        ("POSSIBLE", {"enrollment_status": "Y", "authentication_status": "Y"}, False),
        ("NO", None, False),
        ("NO", {"enrollment_status": "N"}, False),
        ("NO", {"enrollment_status": "Y"}, True),
        ("NO", {"enrollment_status": "Y", "authentication_status": "R"}, True),
        ("UNKNOWN", None, True),
    ],
)
def test_has_failed_depends_on_liability_shift_and_enrollment(
    liability_shift, three_d_secure, expected_has_failed
):
    result = AuthenticationResult(liability_shift=liability_shift, three_d_secure=three_d_secure)

    assert result.has_failed is expected_has_failed


@pytest.mark.parametrize(
    ("status", "card", "expected_is_approved"),
    [
        ("CREATED", {"last_digits": "1111"}, False),
        ("CREATED", {"authentication_result": {"liability_shift": "POSSIBLE"}}, True),
        ("APPROVED", {"last_digits": "1111"}, True),
    ],
)
def test_card_order_is_approved_by_status_or_3d_secure_result(status, card, expected_is_approved):
    order = PayPalOrder(id="ORDER", status=status, payment_source={"card": card})

    assert order.is_approved is expected_is_approved

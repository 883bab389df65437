import pytest

from fanfold.core.money import Currency
from fanfold.ledger.service import sum_order_entries
from fanfold.orders.locks import lock_order
from tests.factories.catalog import create_variant
from tests.factories.orders import create_delivered_order, refund_units


def test_partial_refund_has_the_items_and_their_vat(session, variant):
    refund = refund_units(session, create_delivered_order(session, variant, quantity=2), 1)

    assert (refund.subtotal_minor, refund.vat_minor, refund.total_minor) == (2000, 380, 2380)


def test_refund_of_the_last_unit_includes_shipping(session, variant):
    order = create_delivered_order(session, variant, quantity=2)

    refunds = [refund_units(session, order, 1) for _ in range(2)]

    assert [refund.shipping_minor for refund in refunds] == [0, 500]


def test_partial_refund_returns_its_share_of_the_fee(session, premium_variant):
    order = create_delivered_order(session, premium_variant, quantity=3)

    refund_units(session, order, 1)

    assert sum_order_entries(session, order.id) == 3600


def test_refunds_of_a_discounted_line_add_up_to_the_charge(session, variant):
    order = create_delivered_order(
        session,
        variant,
        quantity=3,
        discount_minor=1000,
        subtotal_minor=5000,
        vat_minor=1045,
        total_minor=6545,
    )
    lock_order(session, order.id).items[0].discount_minor = 1000

    refunds = [refund_units(session, order, 1) for _ in range(3)]

    assert [refund.items[0].subtotal_minor for refund in refunds] == [1667, 1666, 1667]
    assert sum(refund.total_minor for refund in refunds) == 6545


def test_partial_huf_refund_is_in_whole_forints(session, shop):
    variant = create_variant(session, shop, currency=Currency.HUF, price_minor=333_300)

    refund = refund_units(session, create_delivered_order(session, variant, quantity=3), 1)

    assert refund.total_minor == 396_600


def test_refund_of_more_units_than_remain_raises(session, variant):
    order = create_delivered_order(session, variant, quantity=2)
    refund_units(session, order, 1)

    with pytest.raises(ValueError, match="quantity must be at most 2, got 3"):
        refund_units(session, order, 2)

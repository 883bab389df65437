from functools import partial

import pytest

from fanfold.core.clock import get_current_time
from fanfold.core.database import create_session
from fanfold.discounts.service import (
    UnusableDiscountCodeError,
    claim_discount_use,
    get_usable_discount_code,
    release_discount_use,
)
from tests.factories.discounts import create_discount_code
from tests.factories.shops import create_shop
from tests.support.concurrency import run_concurrently


def try_claim_use(discount_code_id):
    try:
        with create_session() as session, session.begin():
            claim_discount_use(session, discount_code_id)
    except UnusableDiscountCodeError:
        return False
    return True


def test_lookup_ignores_case_and_surrounding_spaces(session, shop):
    discount_code = create_discount_code(session, shop, code="TOUR10")

    assert get_usable_discount_code(session, shop.id, " tour10 ") is discount_code


def test_lookup_ignores_the_codes_of_other_shops(session, shop):
    create_discount_code(session, create_shop(session), code="TOUR10")

    with pytest.raises(UnusableDiscountCodeError, match="no such code"):
        get_usable_discount_code(session, shop.id, "TOUR10")


def test_lookup_refuses_an_expired_code(session, shop):
    create_discount_code(session, shop, code="TOUR10", expires_at=get_current_time())

    with pytest.raises(UnusableDiscountCodeError, match="has expired"):
        get_usable_discount_code(session, shop.id, "TOUR10")


def test_lookup_refuses_an_exhausted_code(session, shop):
    create_discount_code(session, shop, code="TOUR10", max_use_count=2, use_count=2)

    with pytest.raises(UnusableDiscountCodeError, match="used up"):
        get_usable_discount_code(session, shop.id, "TOUR10")


def test_claim_refuses_an_expired_code(session, shop):
    discount_code = create_discount_code(session, shop, expires_at=get_current_time())

    assert try_claim_use(discount_code.id) is False


def test_last_use_goes_to_one_of_two_concurrent_claims(session, shop):
    discount_code = create_discount_code(session, shop, max_use_count=3, use_count=2)

    results = run_concurrently(session, [partial(try_claim_use, discount_code.id)] * 2)

    assert sorted(results) == [False, True]


def test_unlimited_code_counts_every_concurrent_claim(session, shop):
    discount_code = create_discount_code(session, shop, max_use_count=None)

    run_concurrently(session, [partial(try_claim_use, discount_code.id)] * 4)

    assert discount_code.use_count == 4


def test_released_use_can_be_claimed_again(session, shop):
    discount_code = create_discount_code(session, shop, max_use_count=1, use_count=1)

    release_discount_use(session, discount_code.id)
    session.commit()

    assert try_claim_use(discount_code.id) is True

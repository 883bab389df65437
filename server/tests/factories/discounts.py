from fanfold.discounts.models import DiscountCode
from tests.support.database import save_entity


def create_discount_code(session, shop, **overrides):
    defaults = {"shop_id": shop.id, "code": "TOUR10", "percent": 10}
    return save_entity(session, DiscountCode(**defaults | overrides))

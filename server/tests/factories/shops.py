from uuid import uuid4

from fanfold.auth.models import Role
from fanfold.core.money import Currency
from fanfold.shops.models import Shop, ShopLayout, ShopSlug
from tests.factories.addresses import build_address
from tests.factories.users import create_user
from tests.support.database import save_entity


def create_shop(session, *, owner=None, return_address=None, **overrides):
    owner = owner or create_user(session, display_name="Maya", roles=[Role.CREATOR])
    return_address = return_address or build_address(
        name="Maya Lindner", line1="Privatweg 3", city="Hamburg", postal_code="20095"
    )
    defaults = {
        "owner_id": owner.id,
        "slug": f"shop-{uuid4().hex[:12]}",
        "display_name": "Run With Me",
        "bio": "",
        "accent_color": "#C2410C",
        "layout": ShopLayout.GRID,
        "default_currency": Currency.EUR,
        "social_links": [],
        "return_address": return_address,
        "ship_from_country": return_address.country,
        "time_zone": "Europe/Berlin",
    }
    shop = save_entity(session, Shop(**defaults | overrides))
    save_entity(session, ShopSlug(slug=shop.slug, shop_id=shop.id))
    return shop

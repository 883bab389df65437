from fanfold.catalog.models import Product, ProductStatus, Tier, Variant
from fanfold.core.money import Currency
from fanfold.media.models import Image
from tests.support.database import save_entity


def create_image(session, owner_id):
    """Create the row of an image, without its files."""
    return save_entity(session, Image(owner_id=owner_id))


def create_product(session, shop, **overrides):
    """Create a published product. By default it has one variant with a stock of 10."""
    defaults = {
        "shop_id": shop.id,
        "title": "Sunrise Tee",
        "description": "",
        "image_ids": [create_image(session, shop.owner_id).id],
        "price_minor": 2000,
        "currency": Currency.EUR,
        "weight_grams": 200,
        "tier": Tier.BASIC,
        "status": ProductStatus.PUBLISHED,
        "is_sold_internationally": True,
        "tariff_code": "610910",
        "origin_country": "PT",
        "variants": [Variant(label="M", position=0, stock=10)],
    }
    return save_entity(session, Product(**defaults | overrides))


def create_variant(session, shop, *, label="M", stock=10, fulfillment_stock=0, **product_overrides):
    """Create a product and return its only variant."""
    variant = Variant(label=label, position=0, stock=stock, fulfillment_stock=fulfillment_stock)
    create_product(session, shop, variants=[variant], **product_overrides)
    return variant

from uuid import UUID

from fanfold.settings import get_settings


def build_shop_url(slug: str) -> str:
    return f"{get_settings().public_url}/s/{slug}"


def build_product_url(slug: str, product_id: UUID) -> str:
    return f"{build_shop_url(slug)}/p/{product_id}"

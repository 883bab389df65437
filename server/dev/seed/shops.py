"""Creates a shop for each directory in shop_data/, through the functions that the API uses.

A directory is named after the shop's slug, and holds shop.toml, avatar.svg, banner.svg and the
drawing of each product.
"""

import tomllib
from collections.abc import Mapping
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from pydantic import Field
from sqlalchemy.orm import Session

from dev.seed.artwork import render_png
from fanfold.auth.models import User
from fanfold.core.clock import get_current_time
from fanfold.listings.editing import add_product
from fanfold.listings.schemas import CreateProductRequest
from fanfold.media.service import store_image
from fanfold.shops.models import Shop
from fanfold.shops.schemas import SaveShopRequest
from fanfold.shops.service import save_shop

SHOP_DATA_DIRECTORY = Path(__file__).with_name("shop_data")
# Each product gets the whole drawing and a close-up of it.
PRODUCT_IMAGE_ZOOMS = (1, 1.8)


class SeedProduct(CreateProductRequest, extra="forbid"):
    image_ids: list[UUID] = Field(default_factory=list)
    drawing: str
    release_in_days: int | None = None
    fulfillment_stock_by_label: dict[str, int] = Field(default_factory=dict)


class SeedShop(SaveShopRequest, extra="forbid"):
    avatar_image_id: UUID | None = None
    banner_image_id: UUID | None = None
    owner_email: str
    products: list[SeedProduct]


def seed_shops(session: Session, user_by_email: Mapping[str, User]) -> None:
    for directory in sorted(path.parent for path in SHOP_DATA_DIRECTORY.glob("*/shop.toml")):
        seed = SeedShop.model_validate(tomllib.loads((directory / "shop.toml").read_text("utf-8")))
        shop = _create_shop(session, user_by_email[seed.owner_email], directory, seed)
        # Lists show the newest product first, and so have the order of the file.
        for product in reversed(seed.products):
            _create_product(session, shop, directory, product)


def _create_shop(session: Session, owner: User, directory: Path, seed: SeedShop) -> Shop:
    avatar = render_png(directory / "avatar.svg", width_pixels=400)
    banner = render_png(directory / "banner.svg", width_pixels=1400)
    seed.avatar_image_id = store_image(session, owner.id, avatar)
    seed.banner_image_id = store_image(session, owner.id, banner)
    return save_shop(session, owner.id, directory.name, seed)


def _create_product(session: Session, shop: Shop, directory: Path, seed: SeedProduct) -> None:
    for zoom in PRODUCT_IMAGE_ZOOMS:
        image = render_png(directory / seed.drawing, width_pixels=1000, zoom=zoom)
        seed.image_ids.append(store_image(session, shop.owner_id, image))
    if seed.release_in_days is not None:
        current_hour = get_current_time().replace(minute=0, second=0, microsecond=0)
        seed.release_at = current_hour + timedelta(days=seed.release_in_days)
    product = add_product(session, shop, seed)
    for variant in product.variants:
        variant.fulfillment_stock = seed.fulfillment_stock_by_label.get(variant.label, 0)

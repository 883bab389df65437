from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.auth.users import lock_user
from fanfold.core.addresses import normalize_address
from fanfold.core.live_updates import get_user_room, invalidate_resources
from fanfold.media.schemas import UploadedImage
from fanfold.media.service import require_own_images
from fanfold.shops.models import Shop, TrafficSource
from fanfold.shops.schemas import CreatorShop, SaveShopRequest, ShareLink
from fanfold.shops.slugs import deactivate_slug, list_previous_slugs, reserve_slug
from fanfold.shops.social_links import SocialLink
from fanfold.shops.urls import build_shop_url


def save_shop(session: Session, owner_id: UUID, slug: str, request: SaveShopRequest) -> Shop:
    """Create the owner's shop, or update it and rename it to `slug`."""
    # Serializes the owner's saves, including first ones, which have no shop row to lock.
    lock_user(session, owner_id)
    if request.avatar_image_id:
        require_own_images(session, owner_id, [request.avatar_image_id], "avatarImageId")
    if request.banner_image_id:
        require_own_images(session, owner_id, [request.banner_image_id], "bannerImageId")

    shop = session.scalar(select(Shop).where(Shop.owner_id == owner_id))
    if shop is None:
        shop = Shop(id=uuid4(), owner_id=owner_id, slug=slug)
        reserve_slug(session, shop.id, slug)
    elif slug != shop.slug:
        _rename_shop(session, shop, slug, request.should_keep_previous_link)
    _copy_request_fields(shop, request)
    session.add(shop)
    session.flush()
    invalidate_resources(session, [get_user_room(owner_id)], ["shop", "products", "stats"])
    return shop


def build_creator_shop(session: Session, shop: Shop) -> CreatorShop:
    url = build_shop_url(shop.slug)
    return CreatorShop(
        id=shop.id,
        slug=shop.slug,
        previous_slugs=list_previous_slugs(session, shop),
        url=url,
        share_links=build_share_links(url),
        display_name=shop.display_name,
        bio=shop.bio,
        avatar=UploadedImage.from_id(shop.avatar_image_id) if shop.avatar_image_id else None,
        banner=UploadedImage.from_id(shop.banner_image_id) if shop.banner_image_id else None,
        accent_color=shop.accent_color,
        layout=shop.layout,
        default_currency=shop.default_currency,
        social_links=[SocialLink.model_validate(link) for link in shop.social_links],
        return_address=shop.return_address,
        time_zone=shop.time_zone,
        suspension_reason=shop.suspension_reason,
        created_at=shop.created_at,
    )


def build_share_links(url: str) -> list[ShareLink]:
    return [
        ShareLink(source=source, url=f"{url}?ref={source}")
        for source in TrafficSource
        if source is not TrafficSource.DIRECT
    ]


def _rename_shop(session: Session, shop: Shop, slug: str, should_keep_previous_link: bool) -> None:
    reserve_slug(session, shop.id, slug)
    if not should_keep_previous_link:
        deactivate_slug(session, shop.slug)
    shop.slug = slug


def _copy_request_fields(shop: Shop, request: SaveShopRequest) -> None:
    shop.display_name = request.display_name
    shop.bio = request.bio
    shop.avatar_image_id = request.avatar_image_id
    shop.banner_image_id = request.banner_image_id
    shop.accent_color = request.accent_color
    shop.layout = request.layout
    shop.default_currency = request.default_currency
    shop.social_links = [link.model_dump(mode="json") for link in request.social_links]
    shop.return_address = normalize_address(request.return_address, "returnAddress")
    shop.ship_from_country = request.return_address.country
    shop.time_zone = request.time_zone

"""Collects a user's data. The schemas decide which attributes of each row are exported."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload, undefer

from fanfold.accounts.export_schemas import AccountExport, ExportedShop
from fanfold.auth.models import User
from fanfold.catalog.models import Product, Variant
from fanfold.core.clock import get_current_time
from fanfold.followers.models import Follow, RestockAlert
from fanfold.media.models import Image
from fanfold.media.urls import ImageSize, build_image_url
from fanfold.moderation.blocks import select_blocks
from fanfold.moderation.models import AbuseReport
from fanfold.payments.models import Payment, SepaMandate
from fanfold.payouts.models import Payout, PayoutAccount
from fanfold.shops.models import Shop
from fanfold.shops.service import build_creator_shop


def build_account_export(session: Session, user_id: UUID) -> AccountExport:
    user = session.get_one(User, user_id)
    shop = session.scalar(select(Shop).filter_by(owner_id=user_id))
    reports = select(AbuseReport).filter_by(reporter_id=user_id).order_by(AbuseReport.created_at)
    image_ids = session.scalars(select(Image.id).filter_by(owner_id=user_id))
    return AccountExport.model_validate(
        {
            "exported_at": get_current_time(),
            "account": user,
            "signed_up_at": user.created_at,
            "abuse_reports": session.scalars(reports).all(),
            "image_urls": [build_image_url(image_id, ImageSize.FULL) for image_id in image_ids],
            "shop": _build_shop_export(session, shop) if shop else None,
            "sepa_mandates": _fetch_mandates(session, user_id),
            "blocks": session.execute(select_blocks(user_id)).all(),
            **_fetch_subscription_sections(session, user_id),
        }
    )


def _fetch_mandates(session: Session, user_id: UUID) -> Sequence[SepaMandate]:
    return session.scalars(
        select(SepaMandate)
        .join(Payment)
        .where(Payment.buyer_id == user_id)
        .options(undefer(SepaMandate.signer_ip_address))
        .order_by(SepaMandate.signed_at)
    ).all()


def _fetch_subscription_sections(session: Session, user_id: UUID) -> dict[str, object]:
    follows = select(Shop.display_name.label("name"), Follow.created_at).join_from(Follow, Shop)
    alerts = (
        select(Product.title.label("name"), RestockAlert.created_at)
        .join_from(RestockAlert, Variant)
        .join(Product)
    )
    return {
        "followed_shops": session.execute(follows.where(Follow.user_id == user_id)).all(),
        "restock_alerts": session.execute(alerts.where(RestockAlert.user_id == user_id)).all(),
    }


def _build_shop_export(session: Session, shop: Shop) -> ExportedShop:
    products = select(Product).filter_by(shop_id=shop.id).options(selectinload(Product.variants))
    destination = select(PayoutAccount.destination).filter_by(shop_id=shop.id)
    payouts = select(Payout).filter_by(shop_id=shop.id)
    return ExportedShop.model_validate(
        {
            "profile": build_creator_shop(session, shop),
            "products": session.scalars(products.order_by(Product.created_at)).all(),
            "payout_account": session.scalar(destination),
            "payouts": session.scalars(payouts.order_by(Payout.number)).all(),
        }
    )

"""Collects a user's data. The schemas decide which attributes of each row are exported."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, case, select
from sqlalchemy.orm import Session, selectinload, undefer

from fanfold.accounts.export_schemas import AccountExport, ExportedShop
from fanfold.auth.models import User
from fanfold.catalog.models import Product, Variant
from fanfold.core.clock import get_current_time
from fanfold.followers.models import Follow, RestockAlert
from fanfold.media.models import Image
from fanfold.media.urls import ImageSize, build_image_url
from fanfold.messaging.models import Block, Thread, ThreadParticipant, ThreadRole
from fanfold.moderation.models import AbuseReport
from fanfold.payments.models import Payment, SepaMandate
from fanfold.payouts.models import Payout, PayoutAccount
from fanfold.shops.models import Shop
from fanfold.shops.service import build_creator_shop

COUNTERPART_NAME = case(
    (ThreadParticipant.role == ThreadRole.FAN, Shop.display_name), else_=User.display_name
)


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
            "blocks": _fetch_blocks(session, user_id),
            **_fetch_subscription_sections(session, user_id),
        }
    )


def select_user_threads(user_id: UUID) -> Select[()]:
    """Return the joins that COUNTERPART_NAME needs, without columns."""
    return (
        select()
        .join_from(ThreadParticipant, Thread)
        .join(Shop, Shop.id == Thread.shop_id)
        .join(User, User.id == Thread.fan_id)
        .where(ThreadParticipant.user_id == user_id)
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


def _fetch_blocks(session: Session, user_id: UUID) -> Sequence[object]:
    return session.execute(
        select_user_threads(user_id)
        .add_columns(COUNTERPART_NAME.label("name"), Block.created_at)
        .join(Block, (Block.shop_id == Thread.shop_id) & (Block.fan_id == Thread.fan_id))
        .where(Block.blocker_id == user_id)
    ).all()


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

"""Collects a user's data. The schemas decide which attributes of each row are exported."""

from uuid import UUID

from sqlalchemy import case, select
from sqlalchemy.orm import Session, selectinload, undefer

from fanfold.accounts.export_schemas import AccountExport, ExportedShop
from fanfold.auth.models import User
from fanfold.catalog.models import Product, Variant
from fanfold.core.clock import get_current_time
from fanfold.followers.models import Follow, RestockAlert
from fanfold.media.models import Image
from fanfold.media.urls import ImageSize, build_image_url
from fanfold.messaging.models import Block, Message, Thread, ThreadParticipant, ThreadRole
from fanfold.moderation.models import AbuseReport
from fanfold.orders.models import Order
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
            **_fetch_purchase_sections(session, user_id),
            **_fetch_subscription_sections(session, user_id),
            **_fetch_thread_sections(session, user_id),
        }
    )


def _fetch_purchase_sections(session: Session, user_id: UUID) -> dict[str, object]:
    orders = (
        select(Order)
        .filter_by(buyer_id=user_id)
        .options(selectinload(Order.items), undefer(Order.shipping_address))
    )
    mandates = (
        select(SepaMandate)
        .join(Payment)
        .where(Payment.buyer_id == user_id)
        .options(undefer(SepaMandate.signer_ip_address))
    )
    return {
        "orders": session.scalars(orders.order_by(Order.number)).all(),
        "sepa_mandates": session.scalars(mandates.order_by(SepaMandate.signed_at)).all(),
    }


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


def _fetch_thread_sections(session: Session, user_id: UUID) -> dict[str, object]:
    threads = (
        select()
        .join_from(ThreadParticipant, Thread)
        .join(Shop, Shop.id == Thread.shop_id)
        .join(User, User.id == Thread.fan_id)
        .where(ThreadParticipant.user_id == user_id)
    )
    messages = threads.join(Message, Message.thread_id == Thread.id).add_columns(
        COUNTERPART_NAME.label("counterpart_name"),
        (Message.sender_id == user_id).label("is_own"),
        Message.text,
        Message.sent_at,
    )
    blocks = (
        threads.add_columns(COUNTERPART_NAME.label("name"), Block.created_at)
        .join(Block, (Block.shop_id == Thread.shop_id) & (Block.fan_id == Thread.fan_id))
        .where(Block.blocker_role == ThreadParticipant.role)
    )
    return {
        "messages": session.execute(messages.order_by(Thread.id, Message.sequence_number)).all(),
        "blocks": session.execute(blocks).all(),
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

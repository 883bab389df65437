"""Emails a creator about sent kits, received stock and stock corrections."""

from sqlalchemy.orm import Session

from fanfold.core.app_links import build_app_link
from fanfold.core.outbox import subscribe_to
from fanfold.core.variant_names import format_variant_name
from fanfold.fulfillment.events import InboundShipmentReceived, KitSent, StockCorrected
from fanfold.fulfillment.inbound_queries import fetch_contents
from fanfold.fulfillment.models import InboundShipment
from fanfold.integrations.mail.email import Email, EmailButton
from fanfold.orders.carriers import build_tracking
from fanfold.shops.notifications import send_creator_email


@subscribe_to(KitSent)
def send_kit_sent_email(session: Session, event: KitSent) -> None:
    shipment = session.get_one(InboundShipment, event.inbound_shipment_id)
    tracking = build_tracking(shipment.kit_carrier, shipment.kit_tracking_number)
    email = Email(
        subject=f"Packaging kit #{shipment.number} is on its way",
        heading="Your kit is on its way",
        paragraphs=[
            "Pack your items, stick on the return label that comes in the kit, and post the "
            "parcel. The label doesn't include postage.",
            "Then enter the tracking number in the app.",
        ],
        rows=[(tracking.carrier_name, tracking.tracking_number)] if tracking else [],
        button=_build_shipment_button(shipment),
    )
    send_creator_email(session, shipment.shop_id, email)


@subscribe_to(InboundShipmentReceived)
def send_stock_received_email(session: Session, event: InboundShipmentReceived) -> None:
    shipment = session.get_one(InboundShipment, event.inbound_shipment_id)
    contents = fetch_contents(session, shipment)
    comparison = "differs from" if contents.has_difference else "matches"
    email = Email(
        subject=f"Kit #{shipment.number} has arrived at the warehouse",
        heading="We've counted your items",
        paragraphs=[f"Our count {comparison} your list. The counted units are now in stock."],
        rows=[
            (
                format_variant_name(line.title, line.variant_label),
                f"{line.quantity} sent, {line.received_quantity} counted",
            )
            for line in contents.lines
        ],
        button=_build_shipment_button(shipment),
    )
    send_creator_email(session, shipment.shop_id, email)


@subscribe_to(StockCorrected)
def send_stock_corrected_email(session: Session, event: StockCorrected) -> None:
    correction = event.correction
    rows = [
        ("Item", format_variant_name(correction.title, correction.variant_label)),
        ("Units removed", str(correction.quantity)),
        ("Reason", correction.reason.capitalize()),
    ]
    if correction.note:
        rows.append(("Note", correction.note))
    email = Email(
        subject="We corrected your warehouse stock",
        heading="Warehouse stock corrected",
        paragraphs=["Our warehouse team removed units that can no longer be sold."],
        rows=rows,
        button=EmailButton("View products", build_app_link("products")),
    )
    send_creator_email(session, event.shop_id, email)


def _build_shipment_button(shipment: InboundShipment) -> EmailButton:
    return EmailButton("View shipment", build_app_link(f"inbound/{shipment.id}"))

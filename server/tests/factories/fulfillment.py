from fanfold.catalog.models import Product, Tier
from fanfold.fulfillment.inbound_service import mark_kit_sent
from fanfold.fulfillment.models import InboundShipment, InboundShipmentLine, InboundShipmentStatus
from fanfold.orders.carriers import Carrier, TrackingRequest
from tests.factories.catalog import create_variant
from tests.support.database import save_entity


def create_inbound_shipment(session, *variants, quantity=10, **overrides):
    is_received = overrides.get("status") == InboundShipmentStatus.RECEIVED
    quantities = {"quantity": quantity, "received_quantity": quantity if is_received else None}
    defaults = {
        "shop_id": session.get_one(Product, variants[0].product_id).shop_id,
        "lines": [InboundShipmentLine(variant_id=variant.id, **quantities) for variant in variants],
    }
    return save_entity(session, InboundShipment(**defaults | overrides))


def create_premium_variant(session, shop, **options):
    return create_variant(session, shop, tier=Tier.PREMIUM, stock=0, **options)


def create_sent_kit(session, *variants, **options):
    shipment = create_inbound_shipment(session, *variants, **options)
    tracking = TrackingRequest(carrier=Carrier.DHL, tracking_number="910003264713")
    mark_kit_sent(session, shipment, tracking)
    session.commit()
    return shipment


def build_count_request(count_by_variant):
    lines = [
        {"variantId": str(variant.id), "receivedQuantity": count}
        for variant, count in count_by_variant.items()
    ]
    return {"lines": lines}

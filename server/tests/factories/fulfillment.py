from fanfold.catalog.models import Product
from fanfold.fulfillment.models import InboundShipment, InboundShipmentLine
from tests.support.database import save_entity


def create_inbound_shipment(session, variant, *, quantity=10, **overrides):
    defaults = {
        "shop_id": session.get_one(Product, variant.product_id).shop_id,
        "lines": [InboundShipmentLine(variant_id=variant.id, quantity=quantity)],
    }
    return save_entity(session, InboundShipment(**defaults | overrides))

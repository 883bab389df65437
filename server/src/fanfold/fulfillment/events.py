from uuid import UUID

from fanfold.core.outbox import Event
from fanfold.fulfillment.warehouse_schemas import StockCorrectionSummary


class KitSent(Event):
    inbound_shipment_id: UUID


class InboundShipmentReceived(Event):
    inbound_shipment_id: UUID


class StockCorrected(Event):
    shop_id: UUID
    correction: StockCorrectionSummary

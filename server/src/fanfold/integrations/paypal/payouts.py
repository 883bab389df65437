"""PayPal Payouts v1. Each payout is a batch of one item."""

from uuid import UUID

from pydantic import AliasPath, BaseModel, Field

from fanfold.core.money import Currency
from fanfold.integrations.paypal.amounts import format_amount_value
from fanfold.integrations.paypal.client import (
    ErrorBody,
    PayPalClient,
    PayPalRefusalError,
    PayPalUnavailableError,
)

PAYOUTS_PATH = "/v1/payments/payouts"
MAX_RECEIVER_LENGTH = 127
FAILED_BATCH_STATUSES = {"DENIED", "CANCELED"}
FAILED_ITEM_STATUSES = {"FAILED", "BLOCKED", "RETURNED", "REFUNDED", "REVERSED"}


class BatchHeader(BaseModel):
    payout_batch_id: str
    batch_status: str
    # The id of our payout. Another system that uses the same account can send any text.
    sender_batch_id: UUID | str | None = Field(
        default=None,
        validation_alias=AliasPath("sender_batch_header", "sender_batch_id"),
        union_mode="left_to_right",
    )


class PayoutItem(BaseModel):
    transaction_status: str | None = None
    errors: ErrorBody | None = None


class PayoutBatch(BaseModel):
    batch_header: BatchHeader
    items: list[PayoutItem] = []

    @property
    def is_paid(self) -> bool:
        # The batch's own status is SUCCESS even while its item is unclaimed.
        return any(item.transaction_status == "SUCCESS" for item in self.items)

    @property
    def failure_code(self) -> str | None:
        """The name of the item's error, or else the failed status. None unless it failed."""
        for item in self.items:
            if item.transaction_status in FAILED_ITEM_STATUSES:
                return item.errors.name if item.errors else item.transaction_status
        batch_status = self.batch_header.batch_status
        return batch_status if batch_status in FAILED_BATCH_STATUSES else None


def create_payout_batch(
    client: PayPalClient,
    *,
    payout_id: UUID,
    receiver_email: str,
    amount_minor: int,
    currency: Currency,
) -> str:
    """Return the batch's id. For 30 days, a repeated call returns that of the original batch."""
    item = {
        "recipient_type": "EMAIL",
        "receiver": receiver_email,
        "sender_item_id": str(payout_id),
        "amount": {"currency": currency, "value": format_amount_value(amount_minor, currency)},
    }
    body = {"sender_batch_header": {"sender_batch_id": str(payout_id)}, "items": [item]}
    try:
        batch = client.send_request(
            "POST", PAYOUTS_PATH, PayoutBatch, body=body, request_id=str(payout_id)
        )
    except PayPalRefusalError as error:
        if any(detail.field == "SENDER_BATCH_ID" for detail in error.body.details):
            return _get_original_batch_id(error.body)
        raise
    return batch.batch_header.payout_batch_id


def fetch_payout_batch(client: PayPalClient, batch_id: str) -> PayoutBatch:
    return client.send_request("GET", f"{PAYOUTS_PATH}/{batch_id}", PayoutBatch)


def _get_original_batch_id(body: ErrorBody) -> str:
    detail_links = [link for detail in body.details for link in detail.link]
    for link in detail_links + body.links:
        if batch_id := link.href.partition(f"{PAYOUTS_PATH}/")[2]:
            return batch_id
    raise PayPalUnavailableError(f"duplicate batch has no link, debug_id {body.debug_id}")

"""Outbox events to which other packages subscribe.

The product may have changed or been deleted by the time that a handler runs.
"""

from uuid import UUID

from fanfold.core.outbox import Event


class ProductPublished(Event):
    """The status changed to published, which can happen more than once for a product."""

    product_id: UUID


class VariantRestocked(Event):
    """The stock that the product's tier sells from rose from 0."""

    variant_id: UUID

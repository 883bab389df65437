"""Applies the editor's list of variants. The caller holds the locks of all the variants."""

from uuid import UUID

from pydantic import ConfigDict, Field
from sqlalchemy import select
from sqlalchemy.orm import Session

from fanfold.catalog.models import Product, Variant
from fanfold.core.errors import ConflictError, ErrorResponse
from fanfold.fulfillment.warehouse_stock import USES_WAREHOUSE
from fanfold.listings.schemas import VariantInput
from fanfold.listings.validation import FieldLockedError


class ProductConflictResponse(ErrorResponse):
    """Only the code `stock_changed` has the current stock, to send as the next `loadedStock`."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    current_stock_by_variant_id: dict[UUID, int] = Field(default_factory=dict)


class StockChangedError(ConflictError):
    code = "stock_changed"
    message = "The stock changed while you were editing. Check it and save again."

    def __init__(self, variant_by_index: dict[int, Variant]) -> None:
        field_errors = {
            f"variants.{index}.stock": f"The stock is now {variant.stock}."
            for index, variant in variant_by_index.items()
        }
        super().__init__(field_errors=field_errors)
        self.stock_by_variant_id = {
            variant.id: variant.stock for variant in variant_by_index.values()
        }

    def to_response(self) -> ProductConflictResponse:
        return ProductConflictResponse(
            **dict(super().to_response()), current_stock_by_variant_id=self.stock_by_variant_id
        )


def replace_variants(session: Session, product: Product, inputs: list[VariantInput]) -> None:
    """Make `inputs` the product's variants, in that order, and archive the others."""
    variant_by_id = {variant.id: variant for variant in product.active_variants}
    _check_variant_ids(variant_by_id, inputs)
    _check_loaded_stock(variant_by_id, inputs)

    kept_ids = {variant_input.id for variant_input in inputs}
    for variant in product.active_variants:
        if variant.id not in kept_ids:
            _archive_variant(session, variant)

    for position, variant_input in enumerate(inputs):
        if variant_input.id is None:
            variant = _add_variant(product, variant_input)
        else:
            variant = variant_by_id[variant_input.id]
            if variant_input.edited_stock is not None:
                variant.stock = variant_input.edited_stock
        variant.label = variant_input.label
        variant.position = position


def _check_variant_ids(variant_by_id: dict[UUID, Variant], inputs: list[VariantInput]) -> None:
    """Raise ConflictError unless each id in `inputs` is a distinct variant of the product."""
    input_ids = [variant_input.id for variant_input in inputs if variant_input.id]
    if len(variant_by_id.keys() & input_ids) < len(input_ids):
        raise ConflictError("The options changed while you were editing. Reload and try again.")


def _check_loaded_stock(variant_by_id: dict[UUID, Variant], inputs: list[VariantInput]) -> None:
    changed_variant_by_index = {
        index: variant_by_id[variant_input.id]
        for index, variant_input in enumerate(inputs)
        if variant_input.id is not None
        and variant_input.edited_stock is not None
        and variant_input.loaded_stock != variant_by_id[variant_input.id].stock
    }
    if changed_variant_by_index:
        raise StockChangedError(changed_variant_by_index)


def _archive_variant(session: Session, variant: Variant) -> None:
    if session.scalar(select(USES_WAREHOUSE).where(Variant.id == variant.id)):
        raise FieldLockedError(
            "variants",
            f"You can't remove {variant.label or 'this option'} while it has stock "
            "in or on its way to our warehouse.",
        )
    variant.is_archived = True


def _add_variant(product: Product, variant_input: VariantInput) -> Variant:
    """Add a variant, or restore the archived one that has the same label."""
    stock = variant_input.stock or 0
    for variant in product.variants:
        # A return or cancellation may have put warehouse stock on the archived row.
        if variant.is_archived and variant.label == variant_input.label:
            variant.is_archived = False
            variant.stock = stock
            return variant
    variant = Variant(stock=stock)
    product.variants.append(variant)
    return variant

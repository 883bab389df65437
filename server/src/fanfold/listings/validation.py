"""The rules between a product's fields. Their messages are shown beside the editor's fields."""

from collections.abc import Iterator

from sqlalchemy.orm import Session

from fanfold.catalog.models import Product, ProductStatus, Tier
from fanfold.core.errors import ConflictError, InvalidInputError
from fanfold.listings.schemas import SaveProductRequest, VariantInput
from fanfold.listings.usage import (
    CAN_CHANGE_EDITION_SIZE,
    CAN_CHANGE_TIER,
    count_sold_or_reserved_units,
    evaluate_condition,
)

# A field's path and its message.
FieldError = tuple[str, str]


class FieldLockedError(ConflictError):
    code = "field_locked"

    def __init__(self, field_path: str, message: str) -> None:
        super().__init__(message, field_errors={field_path: message})


def check_product_fields(request: SaveProductRequest) -> None:
    """Raise one InvalidInputError with every field that breaks a rule."""
    field_errors = dict([*_find_option_errors(request), *_find_label_errors(request.variants)])
    if request.status is ProductStatus.PUBLISHED:
        field_errors.update(_find_publishing_errors(request))
    if field_errors:
        raise InvalidInputError(field_errors=field_errors)


def check_locked_fields(session: Session, product: Product, request: SaveProductRequest) -> None:
    """Raise FieldLockedError if `request` changes what orders or the warehouse depend on."""
    is_tier_changed = request.tier is not product.tier
    if is_tier_changed and not evaluate_condition(session, product.id, CAN_CHANGE_TIER):
        raise FieldLockedError(
            "tier",
            "You can't change who ships this while it has open orders, "
            "or stock in or on its way to our warehouse.",
        )
    is_size_changed = request.edition_size != product.edition_size
    if is_size_changed and not evaluate_condition(session, product.id, CAN_CHANGE_EDITION_SIZE):
        raise FieldLockedError(
            "editionSize",
            f"Fans have ordered from this edition of {product.edition_size}, "
            "so its size can't change.",
        )


def check_edition_size(session: Session, product: Product) -> None:
    """Raise InvalidInputError if units sold, reserved and in stock exceed the edition."""
    if product.edition_size is None:
        return
    ordered_count = count_sold_or_reserved_units(session, product.id)
    stock = sum(variant.stock for variant in product.active_variants)
    if ordered_count + stock > product.edition_size:
        ordered_text = f" and {ordered_count} ordered" if ordered_count else ""
        message = (
            f"You have {stock} in stock{ordered_text}, "
            f"which is more than an edition of {product.edition_size}."
        )
        raise InvalidInputError(field_errors={"editionSize": message})


def _find_publishing_errors(request: SaveProductRequest) -> Iterator[FieldError]:
    if not request.image_ids:
        yield "imageIds", "Add at least one photo."
    if request.price_minor == 0:
        yield "priceMinor", "Enter a price above 0."
    if request.weight_grams == 0:
        yield "weightGrams", "Enter the weight, which sets the shipping price."
    if request.is_sold_internationally and request.tariff_code is None:
        yield "tariffCode", "Choose a customs category to sell internationally."
    if request.is_sold_internationally and request.origin_country is None:
        yield "originCountry", "Choose where it was made to sell internationally."


def _find_option_errors(request: SaveProductRequest) -> Iterator[FieldError]:
    if len(set(request.image_ids)) < len(request.image_ids):
        yield "imageIds", "Add each photo only once."
    if request.price_minor % request.currency.increment_minor:
        yield "priceMinor", f"Enter a whole amount for {request.currency}."
    if request.tier is Tier.PREMIUM and request.personalization_prompt is not None:
        yield "personalizationPrompt", "Only products that you ship can be personalized."
    if request.tier is Tier.PREMIUM and request.edition_size is not None:
        yield "editionSize", "Only products that you ship can be numbered."


def _find_label_errors(variants: list[VariantInput]) -> Iterator[FieldError]:
    labels = [variant.label.casefold() for variant in variants]
    for index, label in enumerate(labels):
        if not label and len(labels) > 1:
            yield f"variants.{index}.label", "Name this option."
        elif label in labels[:index]:
            yield f"variants.{index}.label", "Another option has this name."

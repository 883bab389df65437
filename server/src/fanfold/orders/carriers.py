"""Carriers, tracking numbers and tracking URLs."""

import re
import unicodedata
from enum import StrEnum, auto
from typing import Annotated, NamedTuple

from pydantic import AfterValidator, Field

from fanfold.core.schemas import RequestSchema, Schema


class Carrier(StrEnum):
    DHL = auto()
    DHL_EXPRESS = auto()
    DPD = auto()
    GLS = auto()
    HERMES = auto()
    UPS = auto()
    FEDEX = auto()
    USPS = auto()
    ROYAL_MAIL = auto()
    LA_POSTE = auto()
    CANADA_POST = auto()
    AUSTRALIA_POST = auto()
    JAPAN_POST = auto()
    OTHER = auto()


class CarrierDetails(NamedTuple):
    name: str
    url_template: str | None


DETAILS_BY_CARRIER = {
    Carrier.DHL: CarrierDetails(
        "DHL", "https://www.dhl.de/de/privatkunden/pakete-empfangen/verfolgen.html?piececode={}"
    ),
    Carrier.DHL_EXPRESS: CarrierDetails(
        "DHL Express", "https://www.dhl.com/global-en/home/tracking.html?tracking-id={}"
    ),
    Carrier.DPD: CarrierDetails("DPD", "https://tracking.dpd.de/status/de_DE/parcel/{}"),
    Carrier.GLS: CarrierDetails("GLS", "https://gls-group.eu/EU/en/parcel-tracking?match={}"),
    Carrier.HERMES: CarrierDetails(
        "Hermes", "https://www.myhermes.de/empfangen/sendungsverfolgung/sendungsinformation#{}"
    ),
    Carrier.UPS: CarrierDetails(
        "UPS", "https://wwwapps.ups.com/WebTracking/track?track=yes&trackNums={}"
    ),
    Carrier.FEDEX: CarrierDetails(
        "FedEx", "https://www.fedex.com/apps/fedextrack/?tracknumbers={}"
    ),
    Carrier.USPS: CarrierDetails("USPS", "https://tools.usps.com/go/TrackConfirmAction?tLabels={}"),
    Carrier.ROYAL_MAIL: CarrierDetails(
        "Royal Mail", "https://www.royalmail.com/track-your-item#/tracking-results/{}"
    ),
    Carrier.LA_POSTE: CarrierDetails(
        "La Poste", "https://www.laposte.fr/outils/suivre-vos-envois?code={}"
    ),
    Carrier.CANADA_POST: CarrierDetails(
        "Canada Post", "https://www.canadapost-postescanada.ca/track-reperage/en#/details/{}"
    ),
    Carrier.AUSTRALIA_POST: CarrierDetails(
        "Australia Post", "https://auspost.com.au/mypost/track/details/{}"
    ),
    Carrier.JAPAN_POST: CarrierDetails(
        "Japan Post",
        "https://trackings.post.japanpost.jp/services/srv/search/direct?locale=en&reqCodeNo1={}",
    ),
    Carrier.OTHER: CarrierDetails("Other carrier", None),
}

# Unicode categories of dashes and of invisible formatting, which copied text often contains.
SEPARATOR_CATEGORIES = {"Pd", "Cf"}


def parse_tracking_number(text: str) -> str:
    """Return the number in capitals, without the separators that receipts print in it.

    Check digits are not verified, because carriers add formats without notice.
    """
    if "/" in text:
        raise ValueError("Enter only the tracking number, without a link or slashes.")
    tracking_number = "".join(
        character
        for character in re.sub(r"[\s.#]", "", unicodedata.normalize("NFKC", text)).upper()
        if unicodedata.category(character) not in SEPARATOR_CATEGORIES
    )
    if not re.fullmatch(r"[A-Z0-9]{6,40}", tracking_number):
        raise ValueError("A tracking number has 6 to 40 letters and digits, and nothing else.")
    return tracking_number


TrackingNumber = Annotated[str, Field(max_length=200), AfterValidator(parse_tracking_number)]


class TrackingRequest(RequestSchema):
    carrier: Carrier
    tracking_number: TrackingNumber


class Tracking(Schema):
    carrier: Carrier
    carrier_name: str
    tracking_number: str
    url: str | None


def build_tracking(carrier: Carrier | None, tracking_number: str | None) -> Tracking | None:
    """Return None for a parcel that has not shipped."""
    if carrier is None or tracking_number is None:
        return None
    name, url_template = DETAILS_BY_CARRIER[carrier]
    return Tracking(
        carrier=carrier,
        carrier_name=name,
        tracking_number=tracking_number,
        url=url_template.format(tracking_number) if url_template else None,
    )

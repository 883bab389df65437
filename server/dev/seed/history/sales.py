"""Random but repeatable orders and views of Run With Me, for its dashboard and analytics."""

import random
from collections import Counter
from collections.abc import Iterator

from dev.seed.history.purchases import Buyer, Line, buy_product
from dev.seed.history.simulation import Scenario
from fanfold.analytics.models import DailyViewStat
from fanfold.analytics.periods import get_shop_day
from fanfold.core.clock import get_current_time
from fanfold.core.counters import increment_counters
from fanfold.core.database import create_session
from fanfold.shops.access import get_public_shop

HISTORY_DAYS = 90
ORDER_COUNT = 72
RECORD_RELEASE_AGE_DAYS = 16
TRAFFIC_SOURCES = ["instagram"] * 4 + ["direct"] * 2 + ["youtube"] * 2 + ["tiktok", "newsletter"]
BUYERS = [
    Buyer("lena@example.com", "Lena Vogt", "Lindenallee 4", "Köln", "50667", "DE"),
    Buyer("jonas@example.com", "Jonas Weber", "Am Markt 9", "Leipzig", "04109", "DE"),
    Buyer("chloe@example.com", "Chloé Martin", "12 rue des Lilas", "Lyon", "69001", "FR"),
    Buyer(
        "ines@example.com", "Inés Romero", "Calle Mayor 8", "Madrid", "28013", "ES", region="Madrid"
    ),
    Buyer("daan@example.com", "Daan de Vries", "Kerkstraat 21", "Utrecht", "3511 AB", "NL"),
    Buyer("ola@example.com", "Ola Żurek", "ul. Długa 5", "Kraków", "31-147", "PL", "PLN"),
    Buyer("amy@example.com", "Amy Clarke", "3 Mill Lane", "Leeds", "LS1 4AP", "GB", "GBP"),
    Buyer("noah@example.com", "Noah Reed", "41 Elm St", "Portland", "97201", "US", "USD", "OR"),
    Buyer(
        "yui@example.com", "Yui Sato", "1-2-3 Jinnan", "Shibuya", "150-0041", "JP", "JPY", "Tokyo"
    ),
]
LINES = [
    Line("Sunrise Tee", "M"),
    Line("Sunrise Tee", "S"),
    Line("Sunrise Tee", "L", quantity=2),
    Line("Tempo Hoodie", "M"),
    Line("Tempo Hoodie", "L"),
    Line("Summit Print, signed", personalization_text="For my first marathon"),
    Line("Rest Day Mug"),
    Line("Trail Cap"),
]


def create_sales_scenarios() -> Iterator[Scenario]:
    generator = random.Random(7)  # noqa: S311  # Sample data needs no secure randomness.
    yield _record_views(generator)
    for index in range(ORDER_COUNT):
        # The exponent gives recent days more orders than early ones.
        age_days = 0.003 + HISTORY_DAYS * (index / ORDER_COUNT) ** 1.6
        yield _sell_product(generator, age_days, generator.choice(BUYERS), generator.choice(LINES))
    for buyer in BUYERS:
        yield _sell_product(
            generator, RECORD_RELEASE_AGE_DAYS, buyer, Line("First Light, signed LP")
        )


def _sell_product(generator: random.Random, age_days: float, buyer: Buyer, line: Line) -> Scenario:
    yield age_days
    order = buy_product(buyer, line, ref=generator.choice(TRAFFIC_SOURCES))
    yield age_days - 3
    order.mark_shipped()
    yield age_days - generator.uniform(5, 9)
    order.confirm_delivery()


def _record_views(generator: random.Random) -> Scenario:
    for age_days in reversed(range(HISTORY_DAYS)):
        yield age_days
        view_count = generator.randint(15, 30) + (HISTORY_DAYS - age_days) // 4
        count_by_source = Counter(generator.choices(TRAFFIC_SOURCES, k=view_count))
        with create_session() as session, session.begin():
            shop = get_public_shop(session, "run-with-me")
            key = {"shop_id": shop.id, "day": get_shop_day(shop, get_current_time())}
            rows = [
                {**key, "traffic_source": source, "view_count": count}
                for source, count in count_by_source.items()
            ]
            increment_counters(session, DailyViewStat, rows)

"""Shop search on the trigram index of `Shop.search_name`."""

import re

from sqlalchemy import Integer, Text, bindparam, func, select
from sqlalchemy.orm import Session

from fanfold.shops.models import Shop
from fanfold.storefront.schemas import ShopSummary
from fanfold.storefront.shops import SHOP_SUMMARIES, build_shop_summary

# pg_trgm's default of 0.6 rejects a typo in a short word: "lumne" scores 0.5 for "lumen".
MIN_WORD_SIMILARITY = "0.3"
# A shorter term is similar to every name that has a word with the same initial.
MIN_FUZZY_TERM_LENGTH = 4

TERM = bindparam("term", type_=Text)
ESCAPED_TERM = bindparam("escaped_term", type_=Text)
IS_EXACT_MATCH = Shop.search_name.contains(ESCAPED_TERM) | (Shop.slug == TERM)
SHORTEST_NAME_FIRST = (func.length(Shop.search_name), Shop.slug)

# It also sets the transaction's similarity threshold, which saves a statement.
NORMALIZED_TEXT = select(
    func.normalize_search_text(bindparam("text", type_=Text)),
    func.set_config("pg_trgm.word_similarity_threshold", MIN_WORD_SIMILARITY, True),
)
EXACT_MATCHES = (
    SHOP_SUMMARIES.where(IS_EXACT_MATCH)
    .order_by(
        Shop.search_name.startswith(ESCAPED_TERM).desc(),
        # At the start of a later word.
        Shop.search_name.contains(" " + ESCAPED_TERM).desc(),
        *SHORTEST_NAME_FIRST,
    )
    .limit(bindparam("limit", type_=Integer))
)
FUZZY_MATCHES = (
    SHOP_SUMMARIES.where(Shop.search_name.bool_op("%>")(TERM), ~IS_EXACT_MATCH)
    .order_by(func.word_similarity(TERM, Shop.search_name).desc(), *SHORTEST_NAME_FIRST)
    .limit(bindparam("limit", type_=Integer))
)


def search_shops(session: Session, text: str, limit: int) -> list[ShopSummary]:
    """Return names that contain `text`, followed by names that are similar to it."""
    term: str = session.scalars(NORMALIZED_TEXT, {"text": text.removeprefix("@")}).one()
    terms = {"term": term, "escaped_term": _escape_like_pattern(term)}
    rows = list(session.execute(EXACT_MATCHES, {**terms, "limit": limit}).all())
    if len(rows) < limit and len(term) >= MIN_FUZZY_TERM_LENGTH:
        rows += session.execute(FUZZY_MATCHES, {**terms, "limit": limit - len(rows)})
    return [build_shop_summary(row) for row in rows]


def _escape_like_pattern(term: str) -> str:
    return re.sub(r"[%_\\]", r"\\\g<0>", term)

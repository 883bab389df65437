"""Shop search on the trigram index of `Shop.search_name`."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, UnaryExpression, func, select
from sqlalchemy.orm import Session

from fanfold.shops.models import Shop
from fanfold.storefront.schemas import ShopSummary
from fanfold.storefront.shops import SHOP_SUMMARIES, build_shop_summary

# pg_trgm's default of 0.6 rejects a typo in a short word: "lumne" scores 0.5 for "lumen".
MIN_WORD_SIMILARITY = "0.3"
# A shorter term is similar to every name that has a word with the same initial.
MIN_FUZZY_TERM_LENGTH = 4


def search_shops(session: Session, text: str, limit: int) -> list[ShopSummary]:
    """Return names that contain `text`, followed by names that are similar to it."""
    term = _prepare_search(session, text.removeprefix("@"))
    is_exact_match = Shop.search_name.contains(term, autoescape=True) | (Shop.slug == term)
    shops = _fetch_matches(session, is_exact_match, _rank_exact_matches(term), limit)
    if len(shops) < limit and len(term) >= MIN_FUZZY_TERM_LENGTH:
        is_fuzzy_match = Shop.search_name.bool_op("%>")(term) & ~is_exact_match
        ranking = [func.word_similarity(term, Shop.search_name).desc()]
        shops += _fetch_matches(session, is_fuzzy_match, ranking, limit - len(shops))
    return shops


def _prepare_search(session: Session, text: str) -> str:
    """Set the transaction's similarity threshold, and return `text` normalized like the names."""
    term: str = session.scalars(
        select(
            func.normalize_search_text(text),
            func.set_config("pg_trgm.word_similarity_threshold", MIN_WORD_SIMILARITY, True),
        )
    ).one()
    return term


def _rank_exact_matches(term: str) -> list[UnaryExpression[bool]]:
    """Order by a match at the start of the name, then at the start of a word."""
    return [
        Shop.search_name.startswith(term, autoescape=True).desc(),
        Shop.search_name.contains(f" {term}", autoescape=True).desc(),
    ]


def _fetch_matches(
    session: Session,
    condition: ColumnElement[bool],
    ranking: Sequence[UnaryExpression[bool] | UnaryExpression[float]],
    limit: int,
) -> list[ShopSummary]:
    rows = session.execute(
        SHOP_SUMMARIES.where(condition)
        .order_by(*ranking, func.length(Shop.search_name), Shop.slug)
        .limit(limit)
    )
    return [build_shop_summary(row) for row in rows]

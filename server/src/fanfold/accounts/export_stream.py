"""Writes the account export as one JSON object, with its longest sections read in batches."""

from collections.abc import Iterable, Iterator, Sequence
from typing import TypeVarTuple
from uuid import UUID

from sqlalchemy import Row, Select, case, select
from sqlalchemy.orm import selectinload, undefer

from fanfold.accounts.export_schemas import AccountExport, ExportedMessage, ExportedOrder
from fanfold.auth.models import User
from fanfold.core.database import create_session
from fanfold.core.pagination import MAX_PAGE_SIZE, Keyset, PageQuery
from fanfold.core.schemas import Schema
from fanfold.messaging.models import Message, Thread, ThreadParticipant, ThreadRole
from fanfold.orders.models import Order
from fanfold.orders.views import OLDEST_FIRST
from fanfold.shops.models import Shop

Ts = TypeVarTuple("Ts")

BATCH_SIZE = MAX_PAGE_SIZE
THREAD_KEYSET = Keyset(ThreadParticipant.thread_id, is_descending=False)
MESSAGE_KEYSET = Keyset(Message.thread_id, Message.sequence_number, is_descending=False)
COUNTERPART_NAME = case(
    (ThreadParticipant.role == ThreadRole.FAN, Shop.display_name), else_=User.display_name
)
THREADS = (
    select(ThreadParticipant.thread_id, COUNTERPART_NAME.label("name"))
    .join_from(ThreadParticipant, Thread)
    .join(Shop, Shop.id == Thread.shop_id)
    .join(User, User.id == Thread.fan_id)
)
MESSAGES = select(
    Message.thread_id, Message.sequence_number, Message.sender_id, Message.text, Message.sent_at
)


def stream_account_export(export: AccountExport, user_id: UUID) -> Iterator[str]:
    """Yield the JSON of `export`, extended by the members `orders` and `messages`."""
    yield export.model_dump_json().removesuffix("}")
    yield from _stream_array_member("orders", _iterate_orders(user_id))
    yield from _stream_array_member("messages", _iterate_messages(user_id))
    yield "}"


def _stream_array_member(name: str, batches: Iterable[Sequence[Schema]]) -> Iterator[str]:
    yield f',"{name}":['
    separator = ""
    for batch in batches:
        yield separator + ",".join(item.model_dump_json() for item in batch)
        separator = ","
    yield "]"


def _iterate_orders(user_id: UUID) -> Iterator[list[ExportedOrder]]:
    statement = (
        select(Order, Order.number)
        .where(Order.buyer_id == user_id)
        .options(selectinload(Order.items), undefer(Order.shipping_address))
    )
    for rows in _iterate_batches(OLDEST_FIRST, statement):
        yield [ExportedOrder.model_validate(row.Order) for row in rows]


def _iterate_messages(user_id: UUID) -> Iterator[list[ExportedMessage]]:
    threads = THREADS.where(ThreadParticipant.user_id == user_id)
    for thread_rows in _iterate_batches(THREAD_KEYSET, threads):
        name_by_thread_id = {row.thread_id: row.name for row in thread_rows}
        messages = MESSAGES.where(Message.thread_id.in_(name_by_thread_id.keys()))
        for rows in _iterate_batches(MESSAGE_KEYSET, messages):
            yield [
                ExportedMessage(
                    counterpart_name=name_by_thread_id[row.thread_id],
                    is_own=row.sender_id == user_id,
                    text=row.text,
                    sent_at=row.sent_at,
                )
                for row in rows
            ]


def _iterate_batches(keyset: Keyset, statement: Select[*Ts]) -> Iterator[Sequence[Row[*Ts]]]:
    """Yield batches that are not empty."""
    cursor = None
    while True:
        # Each batch has its own session, so that a slow download holds no connection.
        with create_session() as session:
            query = PageQuery(cursor=cursor, limit=BATCH_SIZE)
            rows, cursor = keyset.fetch_rows(session, statement, query)
        if rows:
            yield rows
        if cursor is None:
            return

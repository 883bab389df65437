from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanfold.catalog.models import Product
from fanfold.core.database import Base, CreatedAt, UuidPrimaryKey
from fanfold.core.encryption import Encrypted
from fanfold.orders.models import Order


class ThreadRole(StrEnum):
    CREATOR = auto()
    FAN = auto()


class Thread(Base):
    """The only thread between one fan and one shop."""

    __tablename__ = "threads"
    __table_args__ = (UniqueConstraint("shop_id", "fan_id"),)

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    fan_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # That of the newest message, or 0 before the first.
    last_sequence_number: Mapped[int] = mapped_column(default=0)


class ThreadParticipant(Base):
    """One user's state of a thread. Each thread has one row for each role."""

    __tablename__ = "thread_participants"
    __table_args__ = (
        Index(None, "user_id", "role", "last_message_at", "thread_id"),
        Index(
            "ix_thread_participants_unread",
            "user_id",
            "role",
            "last_message_at",
            "thread_id",
            postgresql_where=text("unread_count > 0"),
        ),
        Index(None, "email_due_at", postgresql_where=text("email_due_at IS NOT NULL")),
    )

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    role: Mapped[ThreadRole]
    # None keeps a thread without messages out of the user's list.
    last_message_at: Mapped[datetime | None]
    unread_count: Mapped[int] = mapped_column(default=0)
    # None if nothing is unread, or if the email about the unread messages has been queued.
    email_due_at: Mapped[datetime | None]


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence_number"),
        UniqueConstraint("sender_id", "thread_id", "client_message_id"),
    )

    id: Mapped[UuidPrimaryKey]
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    # Counts from 1 in each thread, in commit order.
    sequence_number: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_message_id: Mapped[str]
    # Encrypted, because fans write addresses into messages.
    text: Mapped[str] = mapped_column(Encrypted(str))
    # What the message is about.
    product_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("products.id", ondelete="SET NULL"), index=True
    )
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    sent_at: Mapped[datetime]

    product: Mapped[Product | None] = relationship(lazy="raise")
    order: Mapped[Order | None] = relationship(lazy="raise")


class Block(Base):
    """Stops messages between a fan and a shop, in both directions.

    It names the shop and not its owner: a block between users would also stop the owner's
    messages as a fan, and so reveal whose shop it is.
    """

    __tablename__ = "blocks"
    __table_args__ = (
        UniqueConstraint("shop_id", "fan_id", "blocker_role"),
        Index(None, "blocker_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id"))
    fan_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    blocker_role: Mapped[ThreadRole]
    # Only selects the list of blocks in which the row appears.
    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreatedAt]

"""Re-encrypts stored values with the first of ENCRYPTION_KEYS while the server keeps running."""

from collections.abc import Iterator
from dataclasses import dataclass

from cryptography.fernet import InvalidToken
from sqlalchemy import (
    Column,
    Connection,
    LargeBinary,
    RowMapping,
    TableClause,
    column,
    select,
    table,
    tuple_,
    update,
)

from fanfold.core.database import Base, create_session, get_engine
from fanfold.core.encryption import Encrypted, get_cipher
from fanfold.integrations.services import get_services
from fanfold.invoices.models import Invoice


@dataclass
class RotationResult:
    rotated_count: int = 0
    undecryptable_count: int = 0


def get_encrypted_columns() -> list[Column[object]]:
    return [
        model_column
        for model_table in Base.metadata.sorted_tables
        for model_column in model_table.columns
        if isinstance(model_column.type, Encrypted)
    ]


def rotate_column(encrypted_column: Column[object], batch_size: int) -> RotationResult:
    column_name = encrypted_column.name
    # Unlike the model's table, this one returns ciphertext and has no `onupdate` defaults.
    raw_table = table(
        encrypted_column.table.name,
        *(column(key.name, key.type) for key in encrypted_column.table.primary_key),
        column(column_name, LargeBinary),
    )
    result = RotationResult()
    # Holding one row lock at a time cannot deadlock with a request.
    with get_engine().connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        for row in _iterate_encrypted_rows(connection, raw_table, column_name, batch_size):
            try:
                ciphertext = get_cipher().rotate(row[column_name])
            except InvalidToken:
                result.undecryptable_count += 1
                continue
            # The filter includes the old ciphertext, so a value written meanwhile is kept.
            statement = update(raw_table).filter_by(**row).values({column_name: ciphertext})
            result.rotated_count += connection.execute(statement).rowcount
    return result


def rotate_invoice_files(batch_size: int) -> RotationResult:
    file_store = get_services().file_store
    result = RotationResult()
    for invoice in _read_invoices(batch_size):
        try:
            ciphertext = get_cipher().rotate(file_store.read_file(invoice.file_key))
        except FileNotFoundError:
            # A worker has yet to store the file, and will use the new key.
            continue
        except InvalidToken:
            result.undecryptable_count += 1
            continue
        file_store.write_file(invoice.file_key, ciphertext)
        result.rotated_count += 1
    return result


def _read_invoices(batch_size: int) -> Iterator[Invoice]:
    first_batch = select(Invoice).order_by(Invoice.id).limit(batch_size)
    statement = first_batch
    with create_session() as session:
        while invoices := session.scalars(statement).all():
            # No transaction stays open while the caller uses the file store.
            session.commit()
            yield from invoices
            statement = first_batch.where(Invoice.id > invoices[-1].id)


def _iterate_encrypted_rows(
    connection: Connection, raw_table: TableClause, column_name: str, batch_size: int
) -> Iterator[RowMapping]:
    key_columns = [key for key in raw_table.columns if key.name != column_name]
    first_batch = (
        select(raw_table)
        .where(raw_table.columns[column_name].is_not(None))
        .order_by(*key_columns)
        .limit(batch_size)
    )
    statement = first_batch
    while rows := connection.execute(statement).mappings().all():
        yield from rows
        last_key = tuple(rows[-1][key.name] for key in key_columns)
        statement = first_batch.where(tuple_(*key_columns) > last_key)

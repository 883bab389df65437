from contextlib import contextmanager

from sqlalchemy import event

from fanfold.core.database import Base, get_engine


def save_entity(session, entity):
    session.add(entity)
    session.commit()
    return entity


def delete_all_rows(engine):
    """Empty every table. DELETE is several times faster than TRUNCATE on tables this small."""
    with engine.begin() as connection:
        append_only_names = (
            connection.exec_driver_sql(
                "SELECT tgrelid::regclass::text FROM pg_trigger WHERE tgname = 'append_only'"
            )
            .scalars()
            .all()
        )
        statements = [
            *(f"ALTER TABLE {name} DISABLE TRIGGER append_only" for name in append_only_names),
            *(f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)),
            *(f"ALTER TABLE {name} ENABLE TRIGGER append_only" for name in append_only_names),
        ]
        connection.exec_driver_sql(";".join(statements))


@contextmanager
def record_queries():
    """Yield a list that receives the SQL of each statement executed in the block."""
    statements = []

    def append_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(get_engine(), "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(get_engine(), "before_cursor_execute", append_statement)

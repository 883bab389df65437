import os
from typing import Literal

from alembic import context

from fanfold.app import import_modules
from fanfold.core.database import Base, create_database_engine
from fanfold.core.encryption import Encrypted


def render_item(item_type: str, item: object, _context: object) -> str | Literal[False]:
    """Render Encrypted as its storage type, so that migrations import no application code."""
    return "sa.LargeBinary()" if item_type == "type" and isinstance(item, Encrypted) else False


import_modules("models")
import_modules("outbox")
database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    context.run_migrations()
engine.dispose()

"""Create the extensions and the function that shop search uses."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    # A generated column needs an IMMUTABLE function, which unaccent is not declared to be.
    op.execute(
        """
        CREATE FUNCTION normalize_search_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
        RETURN lower(unaccent('unaccent', normalize(value, NFKC)))
        """
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION normalize_search_text")
    op.execute("DROP EXTENSION unaccent, pg_trgm")

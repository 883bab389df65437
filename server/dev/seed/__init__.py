"""Sample data for an empty development database."""

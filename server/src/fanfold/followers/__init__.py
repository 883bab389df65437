"""Follows, restock alerts and their emails."""

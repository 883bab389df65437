"""Clients of outside systems and file formats."""

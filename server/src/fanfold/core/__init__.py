"""Mechanisms that every domain package uses."""

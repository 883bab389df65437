"""Conversations between a fan and a shop."""

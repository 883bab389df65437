"""Calculates what a buyer pays and what a creator earns."""

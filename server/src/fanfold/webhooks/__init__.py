"""Signed notifications from PayPal and carriers."""

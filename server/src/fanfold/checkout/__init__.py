"""Turns a cart into orders and collects their payment."""

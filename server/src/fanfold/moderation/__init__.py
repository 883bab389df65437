"""Blocks, abuse reports, and the staff's actions on products and shops."""

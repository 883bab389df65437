"""Exports direct debits, refunds and payouts to the bank, and applies its statements."""

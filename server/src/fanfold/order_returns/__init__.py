"""Withdrawals by fans, and the parcels that they send back to the warehouse."""

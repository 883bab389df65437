"""A shop's statistics: for the Dashboard, for Analytics and for each discount code."""

"""A creator's shop: its branding, its links and its return address."""

"""Daily statistics, and the Dashboard and Analytics screens that read them."""

"""PayPal's REST API: orders, refunds, payouts and webhook verification."""

"""Exchange, VAT, duty and shipping rates."""

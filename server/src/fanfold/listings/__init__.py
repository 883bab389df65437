"""The creator's management of products, whose rules depend on orders and inbound shipments."""

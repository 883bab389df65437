"""Orders from payment to delivery, cancellation or refund."""

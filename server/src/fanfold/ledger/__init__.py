"""The append-only record of what each shop has earned, and its balances."""

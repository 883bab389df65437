"""Products, their variants and their stock."""

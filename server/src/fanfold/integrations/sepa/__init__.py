"""Bank accounts and the ISO 20022 files that the platform exchanges with its bank."""

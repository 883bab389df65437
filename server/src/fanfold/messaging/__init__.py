"""Message threads between a fan and a shop."""

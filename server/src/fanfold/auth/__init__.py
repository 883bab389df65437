"""Users, sign-in by email code, and tokens."""

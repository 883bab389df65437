"""A local stand-in for PayPal. README.md lists its test cards and controls."""

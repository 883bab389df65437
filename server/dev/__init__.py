"""Development tooling: local stand-ins, the seed, and the entry point that starts them."""

"""Health checks and commands for operators."""

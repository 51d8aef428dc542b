"""Off-site requests."""

"""Sign-in by e-mailed code, auth sessions and role dependencies."""

"""Development tooling. Production works with this package deleted."""

"""CSV imports of members and sites."""

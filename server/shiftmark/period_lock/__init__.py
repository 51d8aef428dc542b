"""The lock that makes past shifts final."""

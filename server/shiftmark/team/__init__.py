"""The managers' board of who is working."""

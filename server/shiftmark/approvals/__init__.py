"""The managers' queue of pending requests and flagged punches."""

"""The Shiftmark API and its background jobs."""

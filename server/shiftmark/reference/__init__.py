"""Lists of time zones, countries and currencies."""

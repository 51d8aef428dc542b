"""The lifecycle that every kind of request shares."""

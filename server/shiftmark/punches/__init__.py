"""Recording and verifying punches."""

"""CSV reports for the HR system."""

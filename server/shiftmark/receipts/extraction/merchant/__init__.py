"""Finds the name of the business: candidates, the evidence for each, and the selection."""

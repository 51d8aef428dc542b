"""Corrections that change, add or void a shift."""

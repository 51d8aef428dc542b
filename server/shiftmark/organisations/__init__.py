"""Organisations and their settings."""

"""Passkey registration and sign-in."""

"""Uploaded receipts and documents."""

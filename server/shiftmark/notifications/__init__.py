"""The notification inbox and push delivery."""

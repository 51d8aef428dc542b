"""The WebSocket that delivers live events."""

"""The latest position of members who share it."""

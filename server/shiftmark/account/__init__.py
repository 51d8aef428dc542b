"""The signed-in user's profile, data download and deletion."""

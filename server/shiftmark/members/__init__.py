"""Members, their roles and their invitations."""

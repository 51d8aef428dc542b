"""Sites and the members assigned to them."""

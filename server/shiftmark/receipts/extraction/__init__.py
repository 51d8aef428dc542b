"""Pure functions that turn the positioned text of a receipt into its fields."""

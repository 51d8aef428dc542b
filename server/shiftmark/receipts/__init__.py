"""Reading the fields of a photographed receipt."""

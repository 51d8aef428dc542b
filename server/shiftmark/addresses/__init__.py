"""Address search and the import of OpenStreetMap extracts."""

"""Anonymous users and bearer token authentication."""

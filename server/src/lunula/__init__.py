"""The Lunula API server."""

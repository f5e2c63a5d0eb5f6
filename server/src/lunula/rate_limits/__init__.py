"""Rate limits that are shared by all server processes."""

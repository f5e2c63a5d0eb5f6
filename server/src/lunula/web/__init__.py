"""HTTP infrastructure that is shared by all routers."""

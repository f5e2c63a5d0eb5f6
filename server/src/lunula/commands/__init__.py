"""The subcommands of `lunula`."""

"""Design generation and the nail check."""

"""Verifies store purchases and records them in the ledger."""

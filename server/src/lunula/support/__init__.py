"""Support requests, mailed to the operator."""

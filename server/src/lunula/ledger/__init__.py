"""Billing accounts, their credits and the reservations that spend them."""

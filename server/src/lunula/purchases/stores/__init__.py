"""Clients for the App Store and Google Play server APIs."""

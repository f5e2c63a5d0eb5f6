"""Nail detection and design rendering. This package imports no web or database code."""

"""The development server: the real API with a fake store and model scenarios."""

"""Commands that render sheets and images with the product; run them with `python -m`."""

"""Training, export and evaluation of the nail locator and the nail refiner."""

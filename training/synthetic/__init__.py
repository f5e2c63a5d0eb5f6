"""Seeded Blender renders of hands and feet, with nail instance masks and directions."""

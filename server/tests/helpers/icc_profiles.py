"""Builds a Display P3 ICC profile, which Pillow cannot create."""

import struct

from PIL import ImageCms

# The Display P3 primaries in XYZ, adapted to D50.
DISPLAY_P3_COLORANTS = {
    b"rXYZ": (0.51512, 0.24120, -0.00105),
    b"gXYZ": (0.29198, 0.69225, 0.04189),
    b"bXYZ": (0.15710, 0.06657, 0.78407),
}
TAG_TABLE_OFFSET = 128


def create_srgb_profile():
    return ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()


def create_display_p3_profile():
    """Display P3 has the transfer curve of sRGB, so only the colorant tags differ."""
    profile = bytearray(create_srgb_profile())
    for signature, colorant in DISPLAY_P3_COLORANTS.items():
        entry_offset = profile.index(signature, TAG_TABLE_OFFSET)
        (data_offset,) = struct.unpack_from(">I", profile, entry_offset + 4)
        fixed_point_values = [round(value * 65536) for value in colorant]
        struct.pack_into(">3i", profile, data_offset + 8, *fixed_point_values)
    return bytes(profile)

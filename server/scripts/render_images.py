"""Renders the images of the README, of the docs and of Home's hero from the bundled samples."""

from lunula.tryon.options import NailLength, NailShape, NailStyle, PhotoKind
from scripts.layout import (
    add_label,
    arrange_tiles,
    compute_crop_box,
    crop_image,
    save_jpeg,
    select_neighbors,
)
from scripts.option_sheets import draw_shape_sheet, draw_style_sheet
from scripts.photos import (
    CHERRY_RED,
    DEEP_PLUM,
    LILAC,
    MILKY_PINK,
    REPOSITORY_DIRECTORY,
    load_sample,
)

DOC_IMAGE_DIRECTORY = REPOSITORY_DIRECTORY / "docs/images"
HERO_DIRECTORY = REPOSITORY_DIRECTORY / "src/assets/hero"
HERO_SIZE = (1080, 760)
COMPARISON_TILE_SIZE = (600, 420)
COMPARISON_DESIGNS = (
    ("hand_light", NailShape.ALMOND, NailLength.MEDIUM, NailStyle.PLAIN, CHERRY_RED),
    ("hand_deep", NailShape.COFFIN, NailLength.MEDIUM, NailStyle.FRENCH, MILKY_PINK),
    ("foot_light", NailShape.SQUOVAL, NailLength.SHORT, NailStyle.CAT_EYE, DEEP_PLUM),
)


def write_hero_pair() -> None:
    photo = load_sample("hand_light")
    design = photo.render_design(NailShape.ALMOND, NailLength.MEDIUM, NailStyle.PLAIN, CHERRY_RED)
    fingers = select_neighbors(photo.nails, 4)
    box = compute_crop_box(photo.image, fingers, HERO_SIZE[0] / HERO_SIZE[1], extension=0.6)
    save_jpeg(crop_image(photo.image, box, HERO_SIZE), HERO_DIRECTORY / "hero_before.jpg")
    save_jpeg(crop_image(design.image, box, HERO_SIZE), HERO_DIRECTORY / "hero_after.jpg")


def write_comparison() -> None:
    before_tiles, after_tiles = [], []
    width, height = COMPARISON_TILE_SIZE
    for name, shape, length, style, color_hex in COMPARISON_DESIGNS:
        photo = load_sample(name)
        nails = photo.nails if photo.kind is PhotoKind.FOOT else select_neighbors(photo.nails, 4)
        box = compute_crop_box(photo.image, nails, width / height, extension=0.6)
        design = photo.render_design(shape, length, style, color_hex)
        before_tiles.append(add_label(crop_image(photo.image, box, (width, height)), "Before"))
        label = f"After: {shape}, {length}, {style.replace('_', '-')}"
        after_tiles.append(add_label(crop_image(design.image, box, (width, height)), label))
    sheet = arrange_tiles(before_tiles + after_tiles, len(COMPARISON_DESIGNS))
    save_jpeg(sheet, DOC_IMAGE_DIRECTORY / "before-after.jpg")


def write_option_sheets() -> None:
    light_hand, deep_hand = load_sample("hand_light"), load_sample("hand_deep")
    style_rows = [
        (light_hand, NailShape.ALMOND, CHERRY_RED),
        (deep_hand, NailShape.OVAL, MILKY_PINK),
        (light_hand, NailShape.COFFIN, LILAC),
        (deep_hand, NailShape.SQUOVAL, DEEP_PLUM),
    ]
    save_jpeg(draw_style_sheet(style_rows), DOC_IMAGE_DIRECTORY / "styles.jpg")
    save_jpeg(draw_shape_sheet(light_hand, CHERRY_RED), DOC_IMAGE_DIRECTORY / "shapes.jpg")
    foot_sheet = draw_shape_sheet(load_sample("foot_deep"), MILKY_PINK)
    save_jpeg(foot_sheet, DOC_IMAGE_DIRECTORY / "shapes-foot.jpg")


if __name__ == "__main__":
    write_hero_pair()
    write_comparison()
    write_option_sheets()

import numpy as np
import pytest
from PIL import Image
from typer.testing import CliRunner

from lunula.cli import cli
from tests.helpers.images import HAND_SAMPLE_PATH, PHOTO, create_flat_image

DESIGN_OPTIONS = ["--color-hex", "#B3122E", "--shape", "almond", "--length", "medium"]


def run_command(*arguments):
    return CliRunner().invoke(cli, list(map(str, arguments)))


def detect_nails(output_directory, *image_paths):
    return run_command(
        "detect-nails", "--kind", "hand", "--output-directory", output_directory, *image_paths
    )


def test_detect_nails_writes_instance_masks_at_image_size(tmp_path):
    sample = Image.open(HAND_SAMPLE_PATH)
    sample.resize((sample.width * 2, sample.height * 2)).save(tmp_path / "large.jpg", quality=95)

    result = detect_nails(tmp_path / "masks", HAND_SAMPLE_PATH, tmp_path / "large.jpg")

    mask = np.asarray(Image.open(tmp_path / "masks/hand_light.png"))
    large_mask = np.asarray(Image.open(tmp_path / "masks/large.png"))
    assert result.exit_code == 0
    assert (mask.dtype, mask.shape) == (np.uint8, (sample.height, sample.width))
    assert np.unique(mask).tolist() == [0, 1, 2, 3, 4, 5]
    assert (large_mask[::2, ::2][mask > 0] > 0).mean() > 0.85


def test_detect_nails_accepts_small_image_and_continues_after_bad_file(tmp_path):
    (tmp_path / "bad.jpg").write_text("text")
    (tmp_path / "small.jpg").write_bytes(create_flat_image(40, 30))

    result = detect_nails(tmp_path / "masks", tmp_path / "bad.jpg", tmp_path / "small.jpg")

    assert result.exit_code == 1
    assert "bad.jpg: image format is none of" in result.output
    assert Image.open(tmp_path / "masks/small.png").size == (40, 30)


def test_detect_nails_does_not_overwrite_input(tmp_path):
    image_path = tmp_path / "photo.png"
    image_path.write_bytes(PHOTO)

    assert detect_nails(tmp_path, image_path).exit_code == 2
    assert image_path.read_bytes() == PHOTO


@pytest.mark.parametrize(
    ("extension", "expected_format"), [("JPG", "JPEG"), ("png", "PNG"), ("webp", "WEBP")]
)
def test_render_design_uses_format_of_extension(tmp_path, extension, expected_format):
    output_path = tmp_path / f"design.{extension}"

    run_command("render-design", HAND_SAMPLE_PATH, output_path, *DESIGN_OPTIONS)

    assert Image.open(output_path).format == expected_format


def test_render_design_reports_no_nails_and_writes_nothing(tmp_path):
    (tmp_path / "flat.jpg").write_bytes(PHOTO)

    result = run_command(
        "render-design", tmp_path / "flat.jpg", tmp_path / "a.jpg", *DESIGN_OPTIONS
    )

    assert (result.exit_code, result.output) == (1, "error: no nails detected for kind=hand\n")
    assert not (tmp_path / "a.jpg").exists()


@pytest.mark.parametrize(
    ("output_name", "options", "expected_text"),
    [("a.gif", [], "OUTPUT"), ("a.jpg", ["--color-hex", "red"], "--color-hex")],
)
def test_render_design_names_invalid_argument(tmp_path, output_name, options, expected_text):
    result = run_command(
        "render-design", HAND_SAMPLE_PATH, tmp_path / output_name, *DESIGN_OPTIONS, *options
    )

    assert result.exit_code == 2
    assert expected_text in result.output.splitlines()[-1]

"""Command line: `python -m synthetic {dataset,samples} ASSETS_DIRECTORY OUTPUT_DIRECTORY`."""

import argparse
import logging
from pathlib import Path

from synthetic.dataset import list_background_photos, render_dataset
from synthetic.samples import SAMPLES, render_samples


def parse_arguments() -> argparse.Namespace:
    directories = argparse.ArgumentParser(add_help=False)
    directories.add_argument("assets_directory", type=Path, help="MakeHuman assets")
    directories.add_argument("output_directory", type=Path)

    parser = argparse.ArgumentParser(prog="python -m synthetic")
    commands = parser.add_subparsers(dest="command", required=True)
    dataset = commands.add_parser("dataset", parents=[directories], help="render training images")
    dataset.add_argument("--first-seed", type=int, default=0)
    dataset.add_argument("--seed-count", type=int, default=2000, help="one image per seed")
    dataset.add_argument(
        "--photos-directory", type=Path, help="real photos with manifest.csv, for backgrounds"
    )
    samples = commands.add_parser("samples", parents=[directories], help="render the app's samples")
    samples.add_argument("--names", nargs="+", choices=list(SAMPLES), default=list(SAMPLES))
    samples.add_argument("--labels-directory", type=Path, help="also write masks and directions")
    return parser.parse_args()


def main() -> None:
    logging.basicConfig(level=logging.INFO, format="%(message)s")
    arguments = parse_arguments()
    if arguments.command == "samples":
        render_samples(
            arguments.assets_directory,
            arguments.output_directory,
            arguments.names,
            arguments.labels_directory,
        )
        return
    photos_directory = arguments.photos_directory
    render_dataset(
        arguments.assets_directory,
        arguments.output_directory,
        range(arguments.first_seed, arguments.first_seed + arguments.seed_count),
        list_background_photos(photos_directory) if photos_directory else [],
    )


if __name__ == "__main__":
    main()

from collections.abc import Iterator
from contextlib import contextmanager

import typer


def print_error(message: str) -> None:
    typer.echo(f"error: {message}", err=True)


@contextmanager
def exit_on_error(*error_types: type[Exception]) -> Iterator[None]:
    """Report an expected failure in one line, without a traceback, and exit with status 1."""
    try:
        yield
    except error_types as error:
        print_error(str(error).partition("\n")[0])
        raise typer.Exit(1) from error

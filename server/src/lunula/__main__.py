from lunula.cli import cli

cli(prog_name="lunula")

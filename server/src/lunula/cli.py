"""The `lunula` command."""

import typer

from lunula.commands import images, operations

cli = typer.Typer(
    help="The Lunula server and its try-on model.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
    rich_markup_mode=None,
)
cli.command("detect-nails")(images.detect_nails)
cli.command("render-design")(images.render_design)
cli.command("serve")(operations.serve_api)
cli.command("worker")(operations.run_worker)
cli.command("scheduler")(operations.run_scheduler)
cli.command("migrate")(operations.apply_migrations)
cli.command("link-order")(operations.link_order)
cli.command("export-openapi")(operations.export_openapi)

"""Operator commands: `python -m shiftmark.cli --help`."""

import typer

from shiftmark.addresses.commands import commands as address_commands

cli = typer.Typer(help="Shiftmark operator commands.", no_args_is_help=True, add_completion=False)
cli.add_typer(address_commands)

if __name__ == "__main__":
    cli()

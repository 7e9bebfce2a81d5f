"""`flask users ...`. A password is read from a prompt or standard input, never from an argument."""

import sys
from typing import Any

import click
from flask.cli import AppGroup

from kithmail.errors import ApiError
from kithmail.vendor_server.accounts import users
from kithmail.vendor_server.accounts.addresses import list_addresses


class UsersGroup(AppGroup):
    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except ApiError as error:
            raise click.ClickException(str(error)) from error


users_group = UsersGroup("users", help="Manage the users of the vendor server.")


def read_password() -> str:
    if sys.stdin.isatty():
        return str(click.prompt("Password", hide_input=True, confirmation_prompt=True))
    return str(sys.stdin.readline()).rstrip("\r\n")


@users_group.command("create")
@click.argument("email")
@click.option("--name", required=True, help="The display name.")
def create_user(email: str, name: str) -> None:
    """Create a user whose primary address is EMAIL."""
    users.create_user(email, name, read_password())


@users_group.command("list")
def list_users() -> None:
    """Print each user's display name, primary address and aliases, separated by tabs."""
    for user in users.list_users():
        click.echo("\t".join([user.display_name, *list_addresses(user.id)]))


@users_group.command("set-password")
@click.argument("email")
def set_password(email: str) -> None:
    """Change a password and sign the user out everywhere."""
    users.set_password(email, read_password())


@users_group.command("add-alias")
@click.argument("email")
@click.argument("alias")
def add_alias(email: str, alias: str) -> None:
    """Let the user EMAIL receive and send as ALIAS."""
    users.add_alias(email, alias)


@users_group.command("remove-alias")
@click.argument("alias")
def remove_alias(alias: str) -> None:
    """Remove ALIAS from its user."""
    users.remove_alias(alias)


@users_group.command("delete")
@click.argument("email")
@click.confirmation_option(prompt="Delete the user with all mail, events, tasks and contacts?")
def delete_user(email: str) -> None:
    """Permanently delete the user whose primary address is EMAIL."""
    users.delete_user(email)

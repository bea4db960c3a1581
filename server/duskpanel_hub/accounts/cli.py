"""Administration commands. The API has no sign-up."""

import click
from flask.cli import with_appcontext
from marshmallow import ValidationError

from duskpanel_hub.accounts.schemas import MIN_PASSWORD_LENGTH, Email, Password
from duskpanel_hub.accounts.service import create_user, find_user, set_password
from duskpanel_hub.schemas import Text


@click.command("create-user")
@click.argument("email")
@click.password_option()
@with_appcontext
def create_user_command(email: str, password: str) -> None:
    """Create an account for EMAIL."""
    email = _parse_parameter("email", Email(), email)
    if find_user(email):
        raise click.ClickException(f"An account for {email} already exists.")
    create_user(email, _parse_parameter("password", Password(MIN_PASSWORD_LENGTH), password))
    click.echo(f"Created an account for {email}.")


@click.command("set-password")
@click.argument("email")
@click.password_option()
@with_appcontext
def set_password_command(email: str, password: str) -> None:
    """Replace the password of EMAIL and end its sessions."""
    user = find_user(_parse_parameter("email", Email(), email))
    if user is None:
        raise click.ClickException(f"No account exists for {email}.")
    set_password(user, _parse_parameter("password", Password(MIN_PASSWORD_LENGTH), password))
    click.echo(f"Changed the password of {user.email}.")


def _parse_parameter(name: str, field: Text, value: str) -> str:
    try:
        return field.deserialize(value)
    except ValidationError as error:
        raise click.BadParameter(" ".join(error.messages), param_hint=name) from None

"""Translates environment variables into Flask configuration."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from click import ClickException
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
MAX_REQUEST_BYTES = 512 * 1024
MIN_SECRET_KEY_LENGTH = 32
MAIL_PORTS_BY_SECURITY = {"starttls": 587, "tls": 465, "none": 25}

Environment = Mapping[str, str]


class ConfigError(ClickException):
    """A deployment mistake. Each entry point prints it as one line, without a traceback."""


def load_config(environment: Environment) -> dict[str, Any]:
    database_url = parse_database_url(_get_required(environment, "DATABASE_URL"))
    secret_key = _get_required(environment, "SECRET_KEY")
    if len(secret_key) < MIN_SECRET_KEY_LENGTH:
        raise ConfigError(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters.")
    redis_url = environment.get("REDIS_URL") or None
    if redis_url and not redis_url.startswith(("redis://", "rediss://")):
        raise ConfigError("REDIS_URL must start with redis:// or rediss://.")
    # Redis channels ignore the database number, so hubs that share a server need distinct names.
    redis_key_prefix = f"duskpanel:{database_url.database}:"

    return {
        "SECRET_KEY": secret_key,
        "MAX_CONTENT_LENGTH": MAX_REQUEST_BYTES,
        "TRUSTED_PROXY_COUNT": _get_integer(environment, "TRUSTED_PROXY_COUNT", 0),
        "COMMAND_TIMEOUT_SECONDS": 5,
        "JOB_INTERVAL_SECONDS": 5,
        "SQLALCHEMY_DATABASE_URI": database_url.render_as_string(hide_password=False),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "connect_args": {"connect_timeout": 5, "tcp_user_timeout": 15_000},
            # Keeps backups and hashes out of logged exceptions.
            "hide_parameters": True,
        },
        "REDIS_URL": redis_url,
        "REDIS_KEY_PREFIX": redis_key_prefix,
        "RATELIMIT_STORAGE_URI": redis_url or "memory://",
        "RATELIMIT_KEY_PREFIX": redis_key_prefix,
        "RATELIMIT_HEADERS_ENABLED": True,
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        **_load_mail_config(environment),
        **_load_bucket_config(environment),
    }


def parse_database_url(url_text: str) -> URL:
    message = "DATABASE_URL must have the form postgresql://user:password@host/database."
    try:
        url = make_url(url_text)
    except (ArgumentError, ValueError):
        raise ConfigError(message) from None
    if url.get_backend_name() not in {"postgres", "postgresql"}:
        raise ConfigError(message)
    return url.set(drivername="postgresql")


def _load_mail_config(environment: Environment) -> dict[str, Any]:
    if not environment.get("MAIL_SERVER"):
        return {"MAIL_SERVER": None}
    security = (environment.get("MAIL_SECURITY") or "starttls").lower()
    if security not in MAIL_PORTS_BY_SECURITY:
        raise ConfigError(f"MAIL_SECURITY must be starttls, tls or none, not {security!r}.")
    return {
        "MAIL_SERVER": environment["MAIL_SERVER"],
        "MAIL_PORT": _get_integer(environment, "MAIL_PORT", MAIL_PORTS_BY_SECURITY[security]),
        "MAIL_USE_TLS": security == "starttls",
        "MAIL_USE_SSL": security == "tls",
        "MAIL_USERNAME": environment.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": environment.get("MAIL_PASSWORD"),
        "MAIL_DEFAULT_SENDER": _get_required(environment, "MAIL_SENDER"),
    }


def _load_bucket_config(environment: Environment) -> dict[str, Any]:
    if not environment.get("S3_BUCKET"):
        return {"S3_BUCKET": None}
    return {
        "S3_BUCKET": environment["S3_BUCKET"],
        "S3_REGION": environment.get("S3_REGION") or "us-east-1",
        # Without explicit values, boto3 would query an instance metadata service.
        "S3_ENDPOINT_URL": _get_required(environment, "S3_ENDPOINT_URL"),
        "S3_ACCESS_KEY_ID": _get_required(environment, "S3_ACCESS_KEY_ID"),
        "S3_SECRET_ACCESS_KEY": _get_required(environment, "S3_SECRET_ACCESS_KEY"),
    }


def _get_required(environment: Environment, name: str) -> str:
    value = environment.get(name, "").strip()
    if not value:
        raise ConfigError(f"{name} is not set. See .env.example.")
    return value


def _get_integer(environment: Environment, name: str, default: int) -> int:
    value = environment.get(name, "").strip() or str(default)
    if not value.isdecimal():
        raise ConfigError(f"{name} must be a non-negative integer, not {value!r}.")
    return int(value)

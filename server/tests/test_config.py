import pytest

from duskpanel_hub.config import ConfigError, load_config

ENVIRONMENT = {"DATABASE_URL": "postgresql://hub:p%40ss@127.0.0.1/hub", "SECRET_KEY": "k" * 32}
MAIL_ENVIRONMENT = {"MAIL_SERVER": "127.0.0.1", "MAIL_SENDER": "hub@example.com"}


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"DATABASE_URL": ""}, "DATABASE_URL is not set"),
        ({"DATABASE_URL": "127.0.0.1/hub"}, "DATABASE_URL must have the form"),
        ({"DATABASE_URL": "sqlite:///hub.db"}, "DATABASE_URL must have the form"),
        ({"SECRET_KEY": " "}, "SECRET_KEY is not set"),
        ({"SECRET_KEY": "short"}, "SECRET_KEY must have at least 32"),
        ({"TRUSTED_PROXY_COUNT": "yes"}, "TRUSTED_PROXY_COUNT must be"),
        ({"REDIS_URL": "127.0.0.1:6379"}, "REDIS_URL must start with"),
        ({"MAIL_SERVER": "127.0.0.1"}, "MAIL_SENDER is not set"),
        (MAIL_ENVIRONMENT | {"MAIL_SECURITY": "maybe"}, "MAIL_SECURITY must be"),
        ({"S3_BUCKET": "backups"}, "S3_ENDPOINT_URL is not set"),
        ({"S3_BUCKET": "b", "S3_ENDPOINT_URL": "http://127.0.0.1"}, "S3_ACCESS_KEY_ID is not set"),
    ],
)
def test_invalid_environment_names_variable(overrides, expected_message):
    with pytest.raises(ConfigError, match=expected_message):
        load_config(ENVIRONMENT | overrides)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_scheme_is_normalized(scheme):
    config = load_config(ENVIRONMENT | {"DATABASE_URL": f"{scheme}://hub:p%40ss@127.0.0.1/hub"})
    assert config["SQLALCHEMY_DATABASE_URI"] == "postgresql://hub:p%40ss@127.0.0.1/hub"


def test_mail_defaults_to_starttls():
    config = load_config(ENVIRONMENT | MAIL_ENVIRONMENT)
    assert (config["MAIL_USE_TLS"], config["MAIL_PORT"]) == (True, 587)

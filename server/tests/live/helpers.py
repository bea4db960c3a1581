from contextlib import contextmanager

import requests
from psycopg.sql import SQL, Identifier

from dev.databases import connect_to_server

WAKE_COMMAND = {"type": "wake_display"}


def post_command(server, client, panel, command=WAKE_COMMAND):
    return requests.post(
        f"{server.url}/api/v1{panel.path}/commands",
        json=command,
        headers={"Authorization": f"Bearer {client.token}"},
        timeout=90,
    )


@contextmanager
def simulate_database_outage(database_url):
    """End all connections to the test database and refuse new ones."""
    name = database_url.database
    statement = SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_server(database_url) as connection:
        connection.execute(statement.format(Identifier(name), False))
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = %s AND backend_type = 'client backend'",
            [name],
        )
        try:
            yield
        finally:
            connection.execute(statement.format(Identifier(name), True))

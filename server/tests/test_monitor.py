from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError

from duskpanel_hub import monitor


def collect_uptimes(app, monkeypatch, check_outcomes):
    """Run the monitor on a simulated clock and return the uptime, in seconds, of each check."""
    sleep = Mock(side_effect=[None] * len(check_outcomes) + [KeyboardInterrupt])
    run_check = Mock(side_effect=check_outcomes)
    monkeypatch.setattr(monitor.socketio, "sleep", sleep)
    monkeypatch.setattr(monitor, "monotonic", lambda: sleep.call_count * 15)
    monkeypatch.setattr(monitor, "run_check", run_check)
    with pytest.raises(KeyboardInterrupt):
        monitor.run_monitor(app)
    return [call.kwargs["uptime"].seconds for call in run_check.call_args_list]


def test_database_outage_restarts_uptime(app, monkeypatch):
    outage = OperationalError("SELECT 1", None, ConnectionError())
    assert collect_uptimes(app, monkeypatch, [None, outage, None]) == [15, 30, 15]


def test_monitor_survives_unexpected_error(app, monkeypatch):
    assert collect_uptimes(app, monkeypatch, [ValueError(), None]) == [15, 30]

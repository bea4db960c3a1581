import pytest

from tests.helpers import get_error


def get_panel_names(page):
    return [event["panelName"] for event in page["items"]]


def test_new_event_does_not_shift_next_page(owner):
    for name in "ABCD":
        owner.pair_panel(name)
    first_page = owner.get("/activity?limit=2").json
    owner.pair_panel("E")
    second_page = owner.get(f"/activity?limit=2&cursor={first_page['nextCursor']}").json
    assert get_panel_names(first_page) + get_panel_names(second_page) == list("DCBA")


@pytest.mark.usefixtures("panel")
def test_full_last_page_has_no_cursor(owner):
    assert owner.get("/activity?limit=1").json["nextCursor"] is None


def test_list_filters_by_panel(owner, panel):
    owner.pair_panel("Hallway")
    assert get_panel_names(owner.get(f"/activity?panelId={panel.id}").json) == ["Kitchen"]


def test_events_outlive_unpairing_without_panel_id(owner, panel):
    owner.delete(panel.path)
    events = [(event["kind"], event["panelId"]) for event in owner.get("/activity").json["items"]]
    assert events == [("panel_unpaired", None), ("panel_paired", None)]


def test_event_is_published_to_owner(owner, panel):
    socket = owner.connect()
    panel.upload_backup()
    assert socket.drain_payloads("activity_created") == owner.get("/activity?limit=1").json["items"]


@pytest.mark.usefixtures("panel")
@pytest.mark.parametrize(("days", "expected"), [(29, ["panel_paired"]), (31, [])])
def test_events_are_listed_for_30_days(owner, advance_clock, days, expected):
    advance_clock(days=days)
    assert owner.list_activity_kinds() == expected


@pytest.mark.parametrize("query", ["limit=0", "limit=101", f"cursor={2**63}", "panelId=kitchen"])
def test_invalid_query_is_rejected(owner, query):
    assert get_error(owner.get(f"/activity?{query}")) == (422, "validation_failed")

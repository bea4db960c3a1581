import json
import re

import pytest

from duskpanel_hub.backups.models import BackupCopy
from duskpanel_hub.backups.tasks import copy_backups
from tests.helpers import build_export_file, get_error, run_concurrently, simulate_outage

NEWER_EXPORT_FILE = (
    '{ "schemaVersion": 7,\n"format": "duskpanel-config", "z": [1.50, "Küche \\u0000 \\ud83d"] }'
).encode()


def upload_bytes(panel, content):
    return panel.post("/panel/backups", data=content, content_type="application/json")


def list_backup_ids(owner, query=""):
    return [backup["id"] for backup in owner.get(f"/backups?{query}").json["items"]]


def test_download_returns_uploaded_bytes(owner, panel):
    backup_id = upload_bytes(panel, NEWER_EXPORT_FILE).json["id"]
    assert owner.get(f"/backups/{backup_id}/content").data == NEWER_EXPORT_FILE


def test_identical_upload_adds_nothing(owner, panel):
    first_response, second_response = panel.upload_backup(), panel.upload_backup()
    assert (second_response.status_code, second_response.json) == (200, first_response.json)
    assert owner.list_activity_kinds().count("backup_created") == 1


def test_concurrent_identical_uploads_store_one_backup(panel):
    assert sorted(run_concurrently(lambda: panel.upload_backup().status_code)) == [200, 201]


def test_reverted_configuration_becomes_newest_backup(panel):
    status_codes = [panel.upload_backup(revision=revision).status_code for revision in (1, 2, 1)]
    assert status_codes == [201, 201, 201]


def test_newest_twenty_backups_are_kept_per_panel(owner, panel):
    other_id = owner.pair_panel("Hallway").upload_backup().json["id"]
    backup_ids = [panel.upload_backup(revision=index).json["id"] for index in range(22)]
    assert list_backup_ids(owner) == [*reversed(backup_ids[2:]), other_id]


@pytest.mark.parametrize(("size_bytes", "expected"), [(256 * 1024, 201), (256 * 1024 + 1, 413)])
def test_size_limit_is_256_kilobytes(panel, size_bytes, expected):
    content = json.dumps(build_export_file()).ljust(size_bytes)
    assert upload_bytes(panel, content).status_code == expected


@pytest.mark.parametrize("overrides", [{"format": "other"}, {"schemaVersion": "1"}])
def test_invalid_envelope_is_rejected(panel, overrides):
    assert get_error(panel.upload_backup(**overrides)) == (422, "validation_failed")


def test_backup_outlives_unpairing(owner, panel):
    backup = panel.upload_backup().json
    owner.delete(panel.path)
    assert owner.get("/backups").json["items"] == [backup | {"isPanelPaired": False}]


def test_backup_follows_panel_rename(owner, panel):
    panel.upload_backup()
    owner.patch(panel.path, {"name": "Pantry"})
    assert owner.get("/backups").json["items"][0]["panelName"] == "Pantry"


def test_list_filters_by_panel(owner, panel):
    backup_id = panel.upload_backup().json["id"]
    owner.pair_panel("Hallway").upload_backup()
    assert list_backup_ids(owner, f"panelId={panel.id}") == [backup_id]


def test_latest_only_lists_newest_backup_of_each_panel(owner, panel):
    panel.upload_backup(revision=1)
    other_id = owner.pair_panel("Hallway").upload_backup().json["id"]
    newest_id = panel.upload_backup(revision=2).json["id"]
    assert list_backup_ids(owner, "latestOnly=true") == [newest_id, other_id]


def test_delete_removes_backup(owner, panel):
    owner.delete(f"/backups/{panel.upload_backup().json['id']}")
    assert list_backup_ids(owner) == []


def test_no_copy_is_queued_without_bucket(panel, count_rows):
    panel.upload_backup()
    assert count_rows(BackupCopy) == 0


def test_bucket_receives_uploaded_bytes(panel, bucket, run_in_app):
    upload_bytes(panel, NEWER_EXPORT_FILE)
    run_in_app(copy_backups)
    assert list(bucket.read_objects().values()) == [NEWER_EXPORT_FILE]


def test_panel_name_adds_no_segment_to_object_key(owner, bucket, run_in_app):
    panel = owner.pair_panel("../../Küche wall?#")
    panel.upload_backup()
    run_in_app(copy_backups)
    (object_key,) = bucket.read_objects()
    assert re.fullmatch(rf"[\w-]+/küche-wall-{panel.id}/\w+-\d+\.json", object_key)


def test_bucket_outage_loses_no_copy_of_pruned_backups(panel, bucket, run_in_app, advance_clock):
    with simulate_outage(bucket):
        for index in range(21):
            panel.upload_backup(revision=index)
        run_in_app(copy_backups)
    assert bucket.read_objects() == {}
    advance_clock(minutes=5)
    run_in_app(copy_backups)
    assert len(bucket.read_objects()) == 21

from tests.helpers import get_error


def test_list_omits_secret(owner):
    created = owner.post("/api-tokens", {"name": "Home Assistant"}).json
    response = owner.get("/api-tokens")
    assert response.json == [created["apiToken"]]
    assert created["token"] not in response.text


def test_api_token_reads_panel_status(owner, panel):
    panel.connect().send_status(displayState="dimmed")
    assert owner.create_api_client().get(panel.path).json["status"]["displayState"] == "dimmed"


def test_first_use_sets_last_used_at(owner):
    api_client = owner.create_api_client()
    assert owner.get("/api-tokens").json[0]["lastUsedAt"] is None
    api_client.get("/panels")
    assert owner.get("/api-tokens").json[0]["lastUsedAt"] is not None


def test_api_token_does_not_expire(owner, advance_clock):
    api_client = owner.create_api_client()
    api_client.get("/panels")
    advance_clock(days=1000)
    assert api_client.get("/panels").status_code == 200


def test_revoked_api_token_is_rejected(owner):
    api_client = owner.create_api_client()
    owner.delete(f"/api-tokens/{owner.get('/api-tokens').json[0]['id']}")
    assert get_error(api_client.get("/panels")) == (401, "invalid_token")

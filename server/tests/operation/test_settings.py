import pytest
from pydantic import ValidationError

from kithmail.settings import Settings

REQUIRED_VALUES = {
    "database_url": "postgresql:///unused",
    "redis_url": "redis://unused",
    "secret_key": "k" * 32,
}


@pytest.mark.parametrize("name", REQUIRED_VALUES)
def test_required_setting_has_no_default(name, monkeypatch):
    monkeypatch.delenv(name.upper(), raising=False)

    with pytest.raises(ValidationError, match=name):
        Settings(**{key: value for key, value in REQUIRED_VALUES.items() if key != name})


def test_refuses_a_short_previous_secret_key():
    with pytest.raises(ValidationError, match="previous_secret_keys"):
        Settings(**REQUIRED_VALUES, previous_secret_keys=[""])

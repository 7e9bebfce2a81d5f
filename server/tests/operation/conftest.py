import pytest

from tests.operation.server_processes import build_environment, run_api_server


@pytest.fixture(scope="session")
def server(settings, tmp_path_factory):
    with run_api_server(build_environment(settings), tmp_path_factory.mktemp("logs")) as server:
        yield server

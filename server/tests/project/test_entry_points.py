import json

import httpx
import pytest
from websockets.sync.client import connect

from dev.seed.people import INVITED
from tests.project.processes import TIMEOUT_S, run_python_module, wait_until

pytestmark = pytest.mark.xdist_group("production")


def test_api_logs_json_lines_with_the_request_id(api_url, api_log_path):
    response = httpx.get(f"{api_url}/health")

    records = [json.loads(line) for line in api_log_path.read_text().splitlines()]
    assert records[-1]["request_id"] == response.headers["X-Request-Id"]


def test_api_log_holds_no_query_string(api_url, api_log_path, admin_headers):
    httpx.get(
        f"{api_url}/addresses?query=40.416812,-3.7038", headers=admin_headers
    ).raise_for_status()

    assert "40.416812" not in api_log_path.read_text()


def test_api_log_holds_no_socket_url(api_url, api_log_path):
    with connect(f"{api_url.replace('http', 'ws')}/events?name=Maya") as socket:
        socket.ping().wait(TIMEOUT_S)

    assert "name=Maya" not in api_log_path.read_text()


def test_beat_and_worker_deliver_a_queued_invitation(
    production_environment, production_services, smtp_server, tmp_path
):
    celery = ["celery", "-A", "shiftmark.worker"]
    beat = [*celery, "beat", f"--schedule={tmp_path / 'schedule'}"]

    with (
        run_python_module(
            [*celery, "worker", "-c", "2"], production_environment, tmp_path / "worker.log"
        ),
        run_python_module(beat, production_environment, tmp_path / "beat.log"),
    ):
        [message] = wait_until(
            lambda: [item for item in smtp_server.messages if item["To"] == INVITED[0].email]
        )

    assert message["Subject"] == "Join Brightway Services on Shiftmark"


def test_dev_api_explains_a_missing_postgresql_in_one_line(unused_tcp_port, tmp_path):
    database_url = f"postgresql://127.0.0.1:{unused_tcp_port}/shiftmark"

    with run_python_module(
        ["dev.api"], {"DATABASE_URL": database_url}, tmp_path / "log"
    ) as process:
        process.wait(TIMEOUT_S)

    [line] = (tmp_path / "log").read_text().splitlines()
    assert line.startswith(f"Cannot use PostgreSQL at {database_url}")


def test_dev_worker_explains_a_missing_redis_in_one_line(unused_tcp_port, tmp_path):
    redis_url = f"redis://127.0.0.1:{unused_tcp_port}"

    with run_python_module(["dev.worker"], {"REDIS_URL": redis_url}, tmp_path / "log") as process:
        process.wait(TIMEOUT_S)

    [line] = (tmp_path / "log").read_text().splitlines()
    assert line.startswith(f"Redis is unreachable at {redis_url}")

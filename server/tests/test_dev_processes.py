import pytest

from dev.local_servers import LOOPBACK_HOST, find_free_port
from dev.processes import run_python_module, wait_until_ready


def test_wait_until_ready_reports_a_process_that_has_exited():
    with (
        run_python_module(["missing_module"], {}) as process,
        pytest.raises(RuntimeError, match=r"missing_module.* exited with code 1"),
    ):
        wait_until_ready(f"http://{LOOPBACK_HOST}:{find_free_port()}", process)

"""The faults. Each affects only a process, a stand-in or the database that this run created."""

import os
import signal
import subprocess
from contextlib import ExitStack, contextmanager
from functools import partial

from sqlalchemy import text

from tests.system.cluster import kill_process_group

TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = :application_name"
)
APPLICATION_NAME = "fanfold_cluster"


class FaultyCluster:
    """Starts the processes of `cluster` and the SMTP server of `inbox`, and makes them fail."""

    def __init__(self, cluster, engine, inbox, fake_paypal):
        self._cluster = cluster
        self._engine = engine
        self._inbox = inbox
        self._fake_paypal = fake_paypal
        cluster.variables["PGAPPNAME"] = APPLICATION_NAME
        self._smtp_server = cluster.enter_context(ExitStack())
        self._smtp_server.enter_context(inbox.serve_smtp())
        self._redis = cluster.start_redis()
        self._worker = cluster.start_worker()
        cluster.start_scheduler()
        self.api_url, self._api_master = cluster.start_api(process_count=2)

    def kill_api_worker(self):
        child_ids = subprocess.check_output(["pgrep", "-P", str(self._api_master.pid)]).split()
        os.kill(int(child_ids[0]), signal.SIGKILL)

    def restart_celery_worker(self):
        kill_process_group(self._worker)
        self._worker = self._cluster.start_worker()

    def restart_redis(self):
        kill_process_group(self._redis)
        self._redis = self._cluster.start_redis()

    @contextmanager
    def stop_redis(self):
        kill_process_group(self._redis)
        yield
        self._redis = self._cluster.start_redis()

    @contextmanager
    def suspend_redis(self):
        self._redis.send_signal(signal.SIGSTOP)
        yield
        self._redis.send_signal(signal.SIGCONT)

    @contextmanager
    def stop_smtp(self):
        self._smtp_server.close()
        yield
        self._smtp_server.enter_context(self._inbox.serve_smtp())

    def drop_database_connections(self):
        with self._engine.connect() as connection:
            result = connection.execute(
                TERMINATE_CONNECTIONS, {"application_name": APPLICATION_NAME}
            )
        assert result.rowcount > 0, f"no connection has the application name {APPLICATION_NAME}"

    def build_paypal_injections(self, fault):
        return [
            partial(self._fake_paypal.faults.inject_fault, operation, fault)
            for operation in ("refund_capture", "create_order", "show_order", "capture_order")
        ]

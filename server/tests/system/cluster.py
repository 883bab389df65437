"""Runs the production processes of one installation on loopback."""

import os
import signal
import subprocess
from contextlib import ExitStack

import httpx

from dev.environment import LocalEnvironment
from dev.local_servers import LOOPBACK_HOST, find_free_port
from dev.processes import run_process, wait_until_ready
from fanfold.settings import get_settings
from tests.support.waiting import is_listening, wait_until

REQUEST_TIMEOUT_SECONDS = 60


class Cluster(ExitStack):
    """Uses the test's database and a Redis of its own, and kills its processes on exit."""

    def __init__(self, executable_directory, working_directory, smtp_port):
        super().__init__()
        self._executable_directory = executable_directory
        self._working_directory = working_directory
        self._redis_port = find_free_port()
        self.variables = LocalEnvironment(
            database_url=get_settings().database_url,
            paypal_url=get_settings().paypal.api_url,
            smtp_port=smtp_port,
            data_directory=working_directory,
        ).build_variables()
        self.variables.update(
            REDIS_URL=f"redis://{LOOPBACK_HOST}:{self._redis_port}", PYTHONPATH=""
        )
        # The installed package must supply the rate tables.
        del self.variables["RATE_TABLE_DIRECTORY"]

    def start_redis(self):
        """Start an empty Redis. Its port is the same each time."""
        options = ["--bind", LOOPBACK_HOST, "--port", str(self._redis_port), "--save", ""]
        process = self._start_process(["redis-server", *options])
        wait_until(lambda: is_listening(self._redis_port))
        return process

    def start_api(self, process_count):
        """Return the URL and the process of a gunicorn master."""
        options = f"--config python:fanfold.gunicorn_config --workers {process_count}"
        return self._start_gunicorn(options)

    def start_socket_server(self):
        options = "--worker-class gevent --no-control-socket fanfold.socket_wsgi:app"
        url, _process = self._start_gunicorn(options)
        return url

    def start_worker(self, name="worker"):
        options = f"--concurrency 2 --hostname {name} --without-mingle --without-gossip"
        command = self._build_command(f"celery --app fanfold.worker worker {options}")
        return self._start_process(command)

    def start_scheduler(self):
        return self._start_process(self._build_command("celery --app fanfold.worker beat"))

    def run_command(self, command_line, **variables):
        return subprocess.run(
            self._build_command(command_line),
            cwd=self._working_directory,
            env=os.environ | self.variables | variables,
            stdout=subprocess.PIPE,
            text=True,
            check=False,
        )

    def open_client(self, api_url):
        return self.enter_context(httpx.Client(base_url=api_url, timeout=REQUEST_TIMEOUT_SECONDS))

    def _start_gunicorn(self, options):
        address = f"{LOOPBACK_HOST}:{find_free_port()}"
        process = self._start_process(self._build_command(f"gunicorn --bind {address} {options}"))
        wait_until_ready(f"http://{address}", process)
        return f"http://{address}", process

    def _start_process(self, command):
        log_file = self.enter_context((self._working_directory / "processes.log").open("a"))
        return self.enter_context(
            run_process(command, self.variables, log_file, self._working_directory)
        )

    def _build_command(self, command_line):
        executable_name, *arguments = command_line.split()
        return [str(self._executable_directory / executable_name), *arguments]


def kill_process_group(process):
    os.killpg(process.pid, signal.SIGKILL)
    process.wait()

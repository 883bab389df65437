import os
import signal
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, contextmanager, suppress
from pathlib import Path
from typing import IO

import httpx

STARTUP_TIMEOUT_SECONDS = 120


def run_python_module(
    arguments: Sequence[str], variables: Mapping[str, str], stdout: IO[str] | int | None = None
) -> AbstractContextManager[subprocess.Popen[bytes]]:
    return run_process([sys.executable, "-m", *arguments], variables, stdout)


@contextmanager
def run_process(
    command: Sequence[str],
    variables: Mapping[str, str],
    stdout: IO[str] | int | None = None,
    working_directory: Path | None = None,
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` with extra environment variables, and kill it and its children on exit."""
    process = subprocess.Popen(  # noqa: S603  # The arguments are constants of the callers.
        command,
        cwd=working_directory,
        env={**os.environ, **variables},
        stdin=subprocess.DEVNULL,
        stdout=stdout,
        process_group=0,
    )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


def wait_until_ready(api_url: str, *processes: subprocess.Popen[bytes]) -> None:
    """Wait for the API's readiness check, and fail as soon as one of `processes` has exited."""
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    with httpx.Client() as client:
        while time.monotonic() < deadline:
            for process in processes:
                if process.poll() is not None:
                    raise RuntimeError(f"{process.args!r} exited with code {process.returncode}")
            with suppress(httpx.HTTPError):
                client.get(f"{api_url}/ready").raise_for_status()
                return
            time.sleep(0.2)
    raise TimeoutError(f"{api_url} was not ready within {STARTUP_TIMEOUT_SECONDS} seconds")

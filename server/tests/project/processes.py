import os
import subprocess
import sys
import time
from contextlib import contextmanager

import httpx

from dev.databases import SERVER_DIRECTORY

TIMEOUT_S = 120


@contextmanager
def run_python_module(arguments, environment, log_path):
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            stdout=log_file,
            stderr=log_file,
        ) as process,
    ):
        try:
            yield process
        finally:
            process.terminate()


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_S
    while not (result := condition()):
        assert time.monotonic() < deadline, f"condition was still false after {TIMEOUT_S} s"
        time.sleep(0.2)
    return result


def is_healthy(api_url):
    try:
        return httpx.get(f"{api_url}/health").is_success
    except httpx.TransportError:
        return False

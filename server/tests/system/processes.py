"""Processes that a test starts on loopback and may kill."""

import os
import shutil
import signal
import subprocess
import sys
import tempfile
import time
from contextlib import suppress
from pathlib import Path

import httpx
import psutil
import psycopg
import redis

from dev.environment import HOST

SERVER_DIRECTORY = Path(__file__).parent.parent.parent
TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05
CONNECTION_ERRORS = (httpx.TransportError, psycopg.OperationalError, redis.ConnectionError)


def wait_until(get_result):
    """Return the first truthy result of `get_result`. A connection error counts as falsy."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(*CONNECTION_ERRORS):
            if result := get_result():
                return result
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"{get_result.__qualname__} was still falsy after {TIMEOUT_SECONDS} s.")


class Process:
    def __init__(self, command, log_path, is_ready=lambda: True, **popen_options):
        self.command = command
        self.log_path = log_path
        self.is_ready = is_ready
        self.popen_options = popen_options

    def launch(self):
        with self.log_path.open("a") as log:
            self.process = psutil.Popen(self.command, stdout=log, stderr=log, **self.popen_options)

    def wait_until_ready(self):
        wait_until(lambda: self.process.poll() is not None or self.is_ready())
        assert self.process.poll() is None, self.log_path.read_text()

    def start(self):
        self.launch()
        self.wait_until_ready()

    def kill_children(self):
        for child in self.process.children():
            with suppress(psutil.NoSuchProcess):
                child.kill()

    def stop(self):
        """Stop as a crash would, with no chance to finish any work."""
        # A suspended parent cannot replace its children.
        self.process.suspend()
        self.kill_children()
        self.process.kill()
        self.process.wait()


def create_dev_process(command_name, environment, log_directory, is_ready=lambda: True):
    return Process(
        [sys.executable, "-m", "dev", command_name],
        log_directory / f"{command_name}.log",
        is_ready,
        env=os.environ | environment,
        cwd=SERVER_DIRECTORY,
    )


def create_redis_process(port, log_directory):
    return Process(
        ["redis-server", "--bind", HOST, "--port", port, "--save", ""],
        log_directory / "redis.log",
        lambda: redis.Redis(HOST, int(port), retry=None).ping(),
        cwd=log_directory,
    )


class PostgresProcess(Process):
    """A new cluster in a temporary directory."""

    def __init__(self, port, log_directory):
        self.url = f"postgresql://evenwave@{HOST}:{port}"
        # Not pytest's directory, which only the current user can enter.
        self.directory = tempfile.mkdtemp(prefix="evenwave-postgres-")
        options = {"cwd": self.directory, "env": {"LC_ALL": "C"}}
        # PostgreSQL refuses to run as root.
        if os.geteuid() == 0:
            shutil.chown(self.directory, "nobody")
            options["user"] = "nobody"
        initdb = [find_postgres_program("initdb"), "--no-sync", "-A", "trust", "-U", "evenwave"]
        subprocess.run([*initdb, self.directory], check=True, stdout=subprocess.DEVNULL, **options)
        super().__init__(
            [
                find_postgres_program("postgres"),
                *("-D", self.directory, "-h", HOST, "-p", port, "-k", ""),
                # The operating system keeps running, so its cache survives these crashes.
                *("-c", "fsync=off"),
            ],
            log_directory / "postgres.log",
            self.accepts_connections,
            **options,
        )

    def accepts_connections(self):
        with psycopg.connect(f"{self.url}/postgres"):
            return True

    def stop(self):
        """Shut down in immediate mode, so that the next start runs crash recovery."""
        self.process.send_signal(signal.SIGQUIT)
        self.process.wait()


def find_postgres_program(name):
    """Look in pg_config's directory, because Debian keeps the server's programs off PATH."""
    search_path = os.environ["PATH"]
    if shutil.which("pg_config"):
        directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        search_path = directory + os.pathsep + search_path
    program = shutil.which(name, path=search_path)
    assert program, f"{name} is neither in `pg_config --bindir` nor on PATH."
    return program

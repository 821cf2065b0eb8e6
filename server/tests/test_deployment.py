"""Starts the server's processes with production settings."""

import os
import socket
import subprocess
import sys

import pytest
from django.conf import settings

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": os.environ["DATABASE_URL"],
    "DJANGO_ALLOWED_HOSTS": "library.test",
    "DJANGO_SECRET_KEY": "test-key-0123456789-abcdefghijklmnopqrstuvwxyz-0123456789",
    "WEB_CONCURRENCY": "1",
}
TIMEOUT_SECONDS = 120


def test_default_settings_pass_the_deployment_check():
    result = subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"],
        cwd=settings.BASE_DIR,
        env=PRODUCTION_ENVIRONMENT,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert (result.returncode, result.stderr) == (0, "")


def capture_gunicorn_log(request_bytes):
    """Send one request to a new gunicorn on loopback and return everything that it logged."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", f"--bind=fd://{listener.fileno()}"],
            cwd=settings.BASE_DIR,
            env=PRODUCTION_ENVIRONMENT,
            pass_fds=[listener.fileno()],
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
        )
        try:
            with socket.create_connection(listener.getsockname(), TIMEOUT_SECONDS) as client:
                client.sendall(request_bytes)
                client.makefile("rb").read()
        finally:
            server.terminate()
            log, _ = server.communicate(timeout=TIMEOUT_SECONDS)
    return log


@pytest.mark.parametrize(
    ("request_bytes", "expected_text"),
    [
        (
            b"GET /masters HTTP/1.1\r\nHost: library.test\r\nConnection: close\r\n\r\n",
            '"GET /masters HTTP/1.1" 301',
        ),
        (b"malformed\r\n\r\n", "Invalid request"),
    ],
    ids=["valid request", "malformed request"],
)
def test_log_holds_no_client_address(request_bytes, expected_text):
    log = capture_gunicorn_log(request_bytes)

    assert expected_text in log
    assert [line for line in log.splitlines() if "127.0.0.1" in line and "Listen" not in line] == []

"""Gunicorn reads this file from the working directory. No log line holds a client address."""

import logging
import os
import re

wsgi_app = "config.wsgi"
# Serializing a page is CPU-bound, so throughput scales with processes. Threads keep idle and
# slow connections from blocking a process.
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
worker_class = "gthread"
threads = 4
control_socket_disable = True

accesslog = "-"
# Time, request line, status, response bytes and duration in milliseconds.
access_log_format = '%(t)s "%(r)s" %(s)s %(b)s %(M)sms'


def redact_client_address(record: logging.LogRecord) -> bool:
    """Gunicorn reports a malformed request as "Invalid request from ip=<address>: <reason>"."""
    record.msg = re.sub(r" from ip=\S*:(?= )", ":", str(record.msg))
    return True


logging.getLogger("gunicorn.error").addFilter(redact_client_address)

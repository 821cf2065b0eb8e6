"""Conditional requests and caching. A response depends only on its URL and the library version."""

import hashlib
import threading
from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any

from django.core.cache import cache
from django.http import HttpRequest, HttpResponse
from django.template.response import SimpleTemplateResponse
from django.utils.cache import get_conditional_response

from masters.models import VersionCounter

# With the default cache's 300 entries, this bounds each process's cache to 150 MB.
MAXIMUM_CACHED_BYTES = 500_000

View = Callable[..., HttpResponse]

# Clients that sync together request the same pages; without the lock each thread renders each one.
_render_lock = threading.Lock()


def cache_by_library_version(view: View) -> View:
    """Answer a repeated GET with 304 or a cached response, without loading any master."""

    @wraps(view)
    def cached_view(request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        if request.method != "GET":
            return view(request, *args, **kwargs)

        # The version is read before the masters, so a response is never older than its ETag.
        etag = f'W/"{VersionCounter.get_value()}-{_compute_digest(request.get_full_path())}"'
        if conditional_response := get_conditional_response(request, etag=etag):
            conditional_response["ETag"] = etag
            return conditional_response

        cache_key = f"{etag}-{_compute_digest(request.headers.get('Accept-Encoding', ''))}"
        response = _get_or_render(cache_key, lambda: view(request, *args, **kwargs))
        if response.status_code == HTTPStatus.OK:
            response["ETag"] = etag
        return response

    return cached_view


def _get_or_render(cache_key: str, create_response: Callable[[], HttpResponse]) -> HttpResponse:
    response: HttpResponse | None = cache.get(cache_key)
    if response is not None:
        return response
    with _render_lock:
        # Another thread may have rendered this response while this one waited for the lock.
        return cache.get(cache_key) or _render_and_cache(cache_key, create_response())


def _render_and_cache(cache_key: str, response: HttpResponse) -> HttpResponse:
    # Rendering also runs the compression that gzip_page has deferred.
    if isinstance(response, SimpleTemplateResponse):
        response = response.render()
    if response.status_code == HTTPStatus.OK and len(response.content) <= MAXIMUM_CACHED_BYTES:
        # A plain copy, since a DRF response would also pickle its source data.
        cache.set(cache_key, HttpResponse(response.content, headers=response.headers))
    return response


def _compute_digest(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()[:32]

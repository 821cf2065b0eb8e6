"""Conditional requests and caching. A response depends only on its URL and the library version."""

import hashlib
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
        response: HttpResponse | None = cache.get(cache_key)
        if response is None:
            response = view(request, *args, **kwargs)
            # Rendering also runs the compression that gzip_page has deferred.
            if isinstance(response, SimpleTemplateResponse):
                response = response.render()
            if response.status_code == HTTPStatus.OK:
                response["ETag"] = etag
                if len(response.content) <= MAXIMUM_CACHED_BYTES:
                    # A plain copy, since a DRF response would also pickle its source data.
                    cache.set(cache_key, HttpResponse(response.content, headers=response.headers))
        return response

    return cached_view


def _compute_digest(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()[:32]

import pytest
from django.core.cache import cache

from masters.models import VersionCounter


@pytest.fixture(autouse=True)
def _isolate_test(db, settings, tmp_path):
    settings.SECURE_SSL_REDIRECT = False
    settings.STATIC_ROOT = tmp_path
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
    # A transactional test truncates every table, including the row that a migration created.
    VersionCounter.objects.get_or_create(pk=1)
    # Versions restart in each test, so a cached response would match another test's request.
    cache.clear()

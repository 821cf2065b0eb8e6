from django.contrib import admin
from django.urls import path
from rest_framework.routers import SimpleRouter

from masters.views import MasterViewSet

admin.site.site_header = "Latewood library"
admin.site.site_title = "Latewood library"
admin.site.site_url = None

router = SimpleRouter(trailing_slash=False)
router.register("masters", MasterViewSet)

urlpatterns = [path("admin/", admin.site.urls), *router.urls]

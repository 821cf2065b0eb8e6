from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor


def create_version_counter(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    apps.get_model("masters", "VersionCounter").objects.get_or_create(pk=1)


class Migration(migrations.Migration):
    dependencies = [("masters", "0001_initial")]

    operations = [migrations.RunPython(create_version_counter, migrations.RunPython.noop)]

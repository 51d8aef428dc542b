from io import StringIO

from alembic import command

from dev.databases import create_alembic_config
from dev.openapi import OPENAPI_PATH, render_openapi
from tests.support.database_fixtures import create_temporary_database


def test_openapi_file_is_current():
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()

    assert is_current, "Run `npm run generate`"


def test_migrations_build_the_models_after_a_full_downgrade(template_name):
    with create_temporary_database(template_name) as database_url:
        config = create_alembic_config(database_url)
        config.stdout = StringIO()
        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"

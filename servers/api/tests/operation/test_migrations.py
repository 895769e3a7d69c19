import sys

import psycopg
from alembic import command

from dev.database import create_scratch_database
from forkroll.migrations import create_alembic_config, upgrade_database

INSERT_GROUP_AT_0002 = """
    INSERT INTO users (id, email, password_hash, is_verified, display_name, language,
        notify_activity, notify_requests, notify_messages, auto_city)
    VALUES (gen_random_uuid(), 'mei@example.com', '', true, 'Mei', 'system',
        true, true, true, true);

    INSERT INTO groups (id, name, search_name, city_id, owner_id, invite_code, is_searchable)
    SELECT gen_random_uuid(), 'Lunch', 'lunch', cities.id, users.id, 'K7PM2XQ4', true
    FROM cities, users LIMIT 1
"""
SELECT_GROUPS = "SELECT to_jsonb(groups) FROM groups"


def test_migrations_match_the_models(settings, capsys):
    config = create_alembic_config(settings.database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_existing_group_survives_the_upgrade():
    with (
        create_scratch_database(revision="0002") as settings,
        psycopg.connect(settings.database_url, autocommit=True) as connection,
    ):
        connection.execute(INSERT_GROUP_AT_0002)
        [(old_row,)] = connection.execute(SELECT_GROUPS)

        upgrade_database(settings.database_url)

        [(new_row,)] = connection.execute(SELECT_GROUPS)
    assert new_row.items() >= old_row.items()

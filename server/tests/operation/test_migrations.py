from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from kithmail.database import Model, db


def test_migrations_create_the_schema_of_the_models(app):
    with app.app_context():
        assert compare_metadata(MigrationContext.configure(db.session.connection()), Model.metadata) == []

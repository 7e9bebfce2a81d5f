from alembic import context
from sqlalchemy import NullPool, create_engine

import kithmail.app  # noqa: F401 - imports every model
from kithmail.database import Model
from kithmail.settings import DatabaseSettings

engine = create_engine(DatabaseSettings().database_url, poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()

from alembic import context

from firstlot.kit.database import create_database_engine
from firstlot.models import Model
from firstlot.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
try:
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=Model.metadata)
        with context.begin_transaction():
            context.run_migrations()
finally:
    engine.dispose()

"""The production app with the migration commands: flask --app pennyglow.manage db upgrade"""

from pennyglow.migrations import register_migrations
from pennyglow.production import app

register_migrations(app)

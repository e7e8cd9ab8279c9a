"""The production email worker: `celery --app calendula.worker worker --beat`."""

from calendula.config import load_production_settings
from calendula.notifications.tasks import create_celery_app

app = create_celery_app(load_production_settings())

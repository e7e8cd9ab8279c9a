"""The development email worker: `celery --app dev.worker worker --beat`."""

from calendula.notifications.tasks import create_celery_app
from dev.settings import load_dev_settings

app = create_celery_app(load_dev_settings())

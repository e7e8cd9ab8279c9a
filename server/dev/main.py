"""The development entry: `uvicorn dev.main:app`."""

from starlette.middleware.cors import CORSMiddleware

from calendula.logs import configure_logging
from calendula.main import create_app
from dev.settings import load_dev_settings

configure_logging()

# Metro serves the browser preview from another origin.
app = CORSMiddleware(
    create_app(load_dev_settings()),
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Content-Disposition", "Retry-After"],
)

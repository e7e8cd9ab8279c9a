"""The uvicorn factory of `ApiProcess`: the production app with its clock fixed at FIXED_NOW."""

import os

from calendula.main import create_production_app
from tests.support.clock import FakeClock, parse_instant


def create_process_app():
    app = create_production_app()
    app.state.clock = FakeClock(parse_instant(os.environ["FIXED_NOW"]))
    return app

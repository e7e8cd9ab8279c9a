"""The uvicorn factory of `ApiProcess`: production settings with the clock fixed at FIXED_NOW."""

import os

from calendula.config import load_production_settings
from calendula.main import create_app
from tests.support.clock import FakeClock, parse_instant


def create_process_app():
    return create_app(load_production_settings(), FakeClock(parse_instant(os.environ["FIXED_NOW"])))

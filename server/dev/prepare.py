"""Creates and migrates the database at DATABASE_URL, and seeds the demo practice if absent."""

import argparse
import asyncio

import psycopg
from sqlalchemy import make_url

from calendula.auth.accounts import find_account
from calendula.clock import read_system_clock
from calendula.config import Settings
from calendula.database import create_database_engine, create_session_factory
from calendula.practitioners.links import build_booking_url
from calendula.practitioners.models import Practitioner
from dev.databases import create_database_if_missing, migrate_database
from dev.demo.content import DEMO_EMAIL, DEMO_PASSWORD
from dev.demo.practice import seed_demo_practice
from dev.settings import load_dev_settings


async def prepare_demo_practice(settings: Settings, email: str) -> None:
    engine = create_database_engine(settings)
    async with create_session_factory(engine).begin() as session:
        practitioner: Practitioner | None
        if account := await find_account(session, email):
            practitioner = await session.get(Practitioner, account.id)
        else:
            practitioner = await seed_demo_practice(session, email, read_system_clock())
    await engine.dispose()
    if practitioner is None:
        raise SystemExit(f"{email} has signed up without onboarding. Pass another --email.")
    print(f"Demo login: {email} / {DEMO_PASSWORD}")
    print(f"Demo booking link: {build_booking_url(settings.public_url, practitioner.slug)}")


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.prepare", description=__doc__)
    parser.add_argument("--email", default=DEMO_EMAIL, type=str.lower, help="the demo login")
    parser.add_argument("--no-demo", action="store_true", help="only create and migrate")
    arguments = parser.parse_args()
    settings = load_dev_settings()
    try:
        create_database_if_missing(settings.database_url)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot open {make_url(settings.database_url)}: start PostgreSQL, or set DATABASE_URL "
            f"to a server where you can create a database ({cause})."
        ) from None
    migrate_database(settings.database_url)
    if not arguments.no_demo:
        asyncio.run(prepare_demo_practice(settings, arguments.email))


if __name__ == "__main__":
    main()

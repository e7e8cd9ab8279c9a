"""Writes the app's country, currency and timezone names from Babel's CLDR data.

Hermes has neither `Intl.DisplayNames` nor `Intl.supportedValuesOf`.
"""

import json
import sys
from importlib.resources import files
from pathlib import Path
from zoneinfo import ZoneInfo

from babel import Locale
from babel.core import get_global
from babel.dates import get_timezone_location

from calendula.localization.language import Language


def read_timezone_countries() -> dict[str, str]:
    """Map each IANA timezone to its ISO 3166 country code."""
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    rows = [line.split("\t") for line in lines if not line.startswith("#")]
    return dict(sorted((row[2], row[0]) for row in rows))


def list_current_currencies(countries: list[str]) -> list[str]:
    currencies_by_country = get_global("territory_currencies")
    return sorted(
        {
            currency
            for country in countries
            for currency, _, end_date, is_tender in currencies_by_country.get(country, [])
            if is_tender and end_date is None
        }
    )


def build_region_names(
    language: Language, timezone_countries: dict[str, str]
) -> dict[str, dict[str, str]]:
    locale = Locale.parse(language.value)
    countries = sorted(set(timezone_countries.values()))
    return {
        "countries": {country: locale.territories[country] for country in countries},
        "currencies": {
            currency: locale.currencies.get(currency, currency)
            for currency in list_current_currencies(countries)
        },
        "cities": {
            timezone: get_timezone_location(ZoneInfo(timezone), locale, return_city=True)
            for timezone in timezone_countries
        },
    }


def write_json(path: Path, content: object) -> None:
    path.write_text(json.dumps(content, ensure_ascii=False, indent=2) + "\n", "utf-8")


def write_region_files(output_directory: Path) -> None:
    timezone_countries = read_timezone_countries()
    write_json(output_directory / "timezoneCountries.json", timezone_countries)
    for language in Language:
        names = build_region_names(language, timezone_countries)
        write_json(output_directory / f"{language.value}.json", names)


if __name__ == "__main__":
    write_region_files(Path(sys.argv[1]))

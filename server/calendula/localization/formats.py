"""Dates, times, amounts and contact details in the reader's conventions."""

from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

import phonenumbers
from babel import Locale, dates, languages, localedata, numbers

from calendula.localization.language import Language

# CLDR's bare `en` and `pt` follow the conventions of the United States and Brazil.
DEFAULT_LOCALES = {Language.EN: "en_GB", Language.PT: "pt_PT"}

# The ISO 4217 minor units other than 2, as in the app's `utils/money.ts`. CLDR's digits change
# between its releases, which would rescale stored amounts.
CURRENCIES_BY_DIGIT_COUNT = {
    0: "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF",
    3: "BHD IQD JOD KWD LYD OMR TND",
}
DIGIT_COUNT_BY_CURRENCY = {
    currency: digit_count
    for digit_count, currencies in CURRENCIES_BY_DIGIT_COUNT.items()
    for currency in currencies.split()
}


def select_locale(language: Language, country: str | None) -> Locale:
    """Use the conventions of `country` only if `language` is one of its official languages."""
    regional_identifier = f"{language}_{country}"
    official_languages = languages.get_official_languages(country or "", de_facto=True)
    if language in official_languages and localedata.exists(regional_identifier):
        return Locale.parse(regional_identifier)
    return Locale.parse(DEFAULT_LOCALES.get(language, language.value))


def convert_to_major_units(cents: int, currency: str) -> Decimal:
    """Scale `cents` by the minor unit of `currency`: 6000 is 60.00 EUR, 6000 JPY or 6.000 KWD."""
    return Decimal(cents).scaleb(-DIGIT_COUNT_BY_CURRENCY.get(currency, 2))


def format_contact_lines(address: str | None, phone: str | None) -> list[str]:
    """Return the lines of a practice's `address`, then its E.164 `phone` in readable groups."""
    lines = address.splitlines() if address else []
    if phone:
        lines.append(_format_phone(phone))
    return lines


def _format_phone(phone: str) -> str:
    try:
        number = phonenumbers.parse(phone)
    except phonenumbers.NumberParseException:
        # The E.164 form also admits country codes that are not assigned.
        return phone
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


class Formatter:
    """Formats values in `language` as written in `country`, and instants in `timezone`."""

    def __init__(self, language: Language, country: str | None, timezone: str) -> None:
        self.locale = select_locale(language, country)
        self.timezone = ZoneInfo(timezone)

    def format_date(self, instant: datetime) -> str:
        """Example: 14 January 2027."""
        return dates.format_date(instant.astimezone(self.timezone), "long", self.locale)

    def format_full_date(self, instant: datetime) -> str:
        """Example: Thursday, 14 January 2027."""
        return dates.format_date(instant.astimezone(self.timezone), "full", self.locale)

    def format_short_date(self, instant: datetime) -> str:
        """Example: Thu 14 Jan."""
        return dates.format_skeleton("MMMEd", instant, self.timezone, locale=self.locale)

    def format_time(self, instant: datetime) -> str:
        return dates.format_time(instant, "short", self.timezone, self.locale)

    def format_timezone_city(self) -> str:
        return dates.get_timezone_location(self.timezone, self.locale, return_city=True)

    def format_money(self, cents: int, currency: str) -> str:
        amount = convert_to_major_units(cents, currency)
        return numbers.format_currency(
            amount, currency, locale=self.locale, decimal_quantization=False
        )

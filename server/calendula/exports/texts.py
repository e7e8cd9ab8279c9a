"""Translated labels of the exported files."""

from pathlib import Path

from calendula.localization.catalogs import Catalog, translate
from calendula.localization.language import Language
from calendula.payments.models import Payment

CATALOG = Catalog(Path(__file__).parent / "messages")


def describe_payment_method(payment: Payment, language: Language) -> str:
    return translate(language, f"payment_method.{payment.method_detail or payment.method}")


def describe_payment_status(payment: Payment, language: Language) -> str:
    return CATALOG.translate(language, f"payment_status.{payment.status}")

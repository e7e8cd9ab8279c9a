"""The receipt document, which is the same for email, print and PDF."""

from dataclasses import dataclass

from calendula.localization.catalogs import translate
from calendula.localization.formats import Formatter, format_contact_lines
from calendula.payments.schemas import Receipt, ReceiptIssuer, ReceiptStatus
from calendula.templating import Detail, render_template


@dataclass(frozen=True)
class ReceiptView:
    title: str
    issuer: ReceiptIssuer
    profession: str
    contact_lines: list[str]
    amount: str
    status: str
    is_paid: bool
    details: list[Detail]


def render_receipt(receipt: Receipt, template_name: str = "receipt.html") -> str:
    language, issuer = receipt.language, receipt.issuer
    formatter = Formatter(language, receipt.country, receipt.timezone)
    view = ReceiptView(
        title=translate(language, "receipt.title", number=receipt.number),
        issuer=issuer,
        profession=translate(language, f"profession.{issuer.profession}"),
        contact_lines=_list_contact_lines(receipt),
        amount=formatter.format_money(receipt.amount_cents, receipt.currency),
        status=translate(language, f"receipt.status.{receipt.status}"),
        is_paid=receipt.status == ReceiptStatus.PAID,
        details=_list_details(receipt, formatter),
    )
    return render_template(template_name, language, view=view)


def _list_contact_lines(receipt: Receipt) -> list[str]:
    issuer = receipt.issuer
    lines = format_contact_lines(issuer.address, issuer.phone)
    if issuer.registration_number:
        label = translate(receipt.language, "receipt.registration_number")
        lines.append(
            translate(
                receipt.language, "labelled_value", label=label, value=issuer.registration_number
            )
        )
    return lines


def _list_details(receipt: Receipt, formatter: Formatter) -> list[Detail]:
    language = receipt.language
    values = {}
    if receipt.client_id:
        values["client"] = receipt.client_name or translate(language, "deleted_client")
    if receipt.is_missed_appointment:
        values["service"] = translate(language, "receipt.missed_appointment")
    elif receipt.service_name:
        values["service"] = receipt.service_name
    if receipt.session_starts_at:
        values["session_date"] = formatter.format_date(receipt.session_starts_at)
    values["payment_date"] = formatter.format_date(receipt.paid_at)
    values["method"] = _describe_method(receipt)
    return [Detail(translate(language, f"receipt.{key}"), value) for key, value in values.items()]


def _describe_method(receipt: Receipt) -> str:
    name = translate(receipt.language, f"payment_method.{receipt.method_detail or receipt.method}")
    if receipt.last4 is None:
        return name
    brand = receipt.card_brand or name
    return f"{brand[0].upper()}{brand[1:]} •••• {receipt.last4}"

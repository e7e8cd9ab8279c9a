"""Content negotiation."""

import re

_ITEM_PATTERN = re.compile(r"\s*([\w*-]+)\s*(?:;\s*q=([01](?:\.\d{0,3})?))?\s*")


def parse_accept_header(header: str) -> list[str]:
    """Return the acceptable values of `Accept-Encoding` or `Accept-Language`, best first."""
    matches = (_ITEM_PATTERN.fullmatch(item) for item in header.lower().split(","))
    quality_by_value = {match[1]: float(match[2] or 1) for match in matches if match}
    values = [value for value, quality in quality_by_value.items() if quality > 0]
    return sorted(values, key=lambda value: -quality_by_value[value])

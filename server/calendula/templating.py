"""Rendering of the email and receipt templates."""

from dataclasses import dataclass
from functools import partial

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from calendula.localization.catalogs import translate
from calendula.localization.language import Language

_environment = Environment(
    loader=PackageLoader("calendula"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)


@dataclass(frozen=True)
class Detail:
    """One row of details in an email or a receipt. With `link_text`, `value` is a URL."""

    label: str
    value: str
    link_text: str | None = None


def render_template(name: str, language: Language, **context: object) -> str:
    """Render the template `name`, which can call `translate(key, **values)` in `language`."""
    template = _environment.get_template(name)
    return template.render(language=language, translate=partial(translate, language), **context)

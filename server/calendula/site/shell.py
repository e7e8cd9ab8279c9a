"""The HTML document in which the site's bundle starts."""

import gzip
from http import HTTPStatus
from pathlib import Path

from jinja2 import Template
from starlette.datastructures import Headers
from starlette.responses import HTMLResponse

from calendula.localization.catalogs import translate
from calendula.localization.language import Language
from calendula.practitioners.links import build_booking_url
from calendula.site.initial_data import InitialData
from calendula.site.negotiation import parse_accept_header
from calendula.templating import render_template

_SCRIPT_DIRECTORY = "_expo/static/js/web"

# react-native-web and expo-font insert style elements at run time.
_CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self'; "
    "font-src 'self'; connect-src 'self'; base-uri 'none'; form-action 'none'; "
    "frame-ancestors 'none'"
)


class HtmlShell:
    def __init__(self, directory: Path, public_url: str) -> None:
        self.public_url = public_url
        self.template: Template = Template((directory / "index.html").read_text(encoding="utf-8"))
        self.chunk_url_by_language = {
            language: f"/{_SCRIPT_DIRECTORY}/{path.name}"
            for language in Language
            for path in (directory / _SCRIPT_DIRECTORY).glob(f"{language}-*.js")
        }

    def build_response(
        self,
        request_headers: Headers,
        status: HTTPStatus = HTTPStatus.OK,
        initial_data: InitialData | None = None,
    ) -> HTMLResponse:
        language = self._choose_language(request_headers.get("accept-language", ""))
        content = self._render_html(language, initial_data).encode()
        headers = {"Content-Security-Policy": _CONTENT_SECURITY_POLICY}
        if "gzip" in parse_accept_header(request_headers.get("accept-encoding", "")):
            content = gzip.compress(content, compresslevel=6)
            headers["Content-Encoding"] = "gzip"
        return HTMLResponse(content, status, headers)

    def _choose_language(self, accept_language: str) -> Language:
        """Choose as the bundle will: the first preferred language that the site has."""
        for tag in parse_accept_header(accept_language):
            code = tag.partition("-")[0]
            if code in self.chunk_url_by_language:
                return Language(code)
        return Language.EN

    def _render_html(self, language: Language, initial_data: InitialData | None) -> str:
        profile = initial_data.profile if initial_data else None
        head = render_template(
            "site_head.html",
            language,
            profile=profile,
            preview=self._build_link_preview(initial_data) if initial_data else None,
            initial_data=initial_data.model_dump(mode="json") if initial_data else None,
            language_chunk_url=self.chunk_url_by_language[language],
        )
        placeholder = render_template("site_placeholder.html", language, profile=profile)
        return self.template.render(language=language, head=head, placeholder=placeholder)

    def _build_link_preview(self, initial_data: InitialData) -> dict[str, str]:
        """Return the Open Graph properties, in the language of the practitioner who shares them."""
        profile = initial_data.profile
        profession = translate(profile.language, f"profession.{profile.profession}")
        return {
            "type": "website",
            "title": f"{profile.display_name} · {profession}",
            "description": profile.intro or translate(profile.language, "site.book_online"),
            "url": build_booking_url(self.public_url, profile.slug),
            "image": f"{self.public_url}/link-preview.png",
        }

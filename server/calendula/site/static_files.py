from pathlib import Path

from starlette.datastructures import Headers
from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

from calendula.site.negotiation import parse_accept_header

# In order of preference.
_SUFFIX_BY_ENCODING = {"br": ".br", "gzip": ".gz"}
# Expo puts a content hash in the name of each file under these directories.
_HASHED_DIRECTORIES = ("_expo/", "assets/")


class PrecompressedFiles(StaticFiles):
    """Serves the `.br` or `.gz` sibling of a file to a client that accepts it."""

    def __init__(self, directory: Path) -> None:
        super().__init__(directory=directory)
        self.file_paths = {str(path.relative_to(directory)) for path in directory.rglob("*")}

    async def get_response(self, path: str, scope: Scope) -> Response:
        encoding = self._choose_encoding(path, Headers(scope=scope))
        if encoding is None:
            response = await super().get_response(path, scope)
        else:
            # `mimetypes` ignores both suffixes, so the content type remains that of `path`.
            response = await super().get_response(path + _SUFFIX_BY_ENCODING[encoding], scope)
            response.headers["Content-Encoding"] = encoding
        is_hashed = path.startswith(_HASHED_DIRECTORIES)
        response.headers["Cache-Control"] = (
            "public, max-age=31536000, immutable" if is_hashed else "no-cache"
        )
        response.headers["Vary"] = "Accept-Encoding"
        return response

    def _choose_encoding(self, path: str, headers: Headers) -> str | None:
        accepted_encodings = parse_accept_header(headers.get("accept-encoding", ""))
        for encoding, suffix in _SUFFIX_BY_ENCODING.items():
            if encoding in accepted_encodings and path + suffix in self.file_paths:
                return encoding
        return None

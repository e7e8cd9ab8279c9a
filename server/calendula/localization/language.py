from enum import StrEnum


class Language(StrEnum):
    EN = "en"
    FR = "fr"
    ES = "es"
    DE = "de"
    PT = "pt"

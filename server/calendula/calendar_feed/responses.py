from fastapi import Response

from calendula.fields import ResponseSchema


class CalendarResponse(Response):
    media_type = "text/calendar"


class CalendarFeedResponse(ResponseSchema):
    calendar_feed_url: str

import pytest

from tests.support.responses import read_error, read_json


async def test_profile_holds_only_public_fields(http):
    assert read_json(await http.get("/public/anna-moreau")) == {
        "slug": "anna-moreau",
        "display_name": "Anna Moreau",
        "profession": "osteopathy",
        "intro": "",
        "address": None,
        "phone": None,
        "country": "FR",
        "language": "en",
        "timezone": "Europe/Paris",
        "currency": "EUR",
        "booking_enabled": True,
        "cancel_cutoff_h": 24,
        "horizon_days": 60,
        "today": "2027-03-01",
        "last_bookable_date": "2027-04-30",
        "services": [],
    }


async def test_profile_lists_only_services_that_are_bookable_online(
    http, factory, practitioner, service
):
    await factory.create_service(practitioner, online_bookable=False)
    await factory.create_service(practitioner, archived=True)

    profile = read_json(await http.get("/public/anna-moreau"))

    assert [item["id"] for item in profile["services"]] == [str(service.id)]


async def test_text_location_is_shown(http, service, update_record):
    await update_record(service, location="Room 2/B, 4 av. St.Germain")

    [item] = read_json(await http.get("/public/anna-moreau"))["services"]

    assert (item["location"], item["is_video_call"]) == ("Room 2/B, 4 av. St.Germain", False)


@pytest.mark.parametrize(
    "location",
    ["https://video.example/anna", "Join at video.example/anna", "WWW.video.example"],
)
async def test_link_location_is_never_shown(http, book, service, update_record, location):
    await update_record(service, location=location)

    profile_response = await http.get("/public/anna-moreau")
    booking_response = await book()

    assert "video.example" not in profile_response.text + booking_response.text
    assert read_json(profile_response)["services"][0]["is_video_call"]
    assert read_json(booking_response)["is_video_call"]


async def test_unknown_slug_is_not_found(http):
    assert read_error(await http.get("/public/nobody")) == (404, "not_found")


async def test_earlier_slug_still_takes_bookings(api, book):
    read_json(await api.patch("/practitioner", json={"slug": "anna-osteo"}))

    assert read_json(await book())["slug"] == "anna-osteo"

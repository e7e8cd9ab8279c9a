"""The fictional people and texts of the demo practice."""

from datetime import time

from calendula.availability.wall_clock import TimeRange
from calendula.practitioners.schemas import OnboardingRequest

DEMO_EMAIL = "anna@example.com"
DEMO_PASSWORD = "calendula-demo"

FIRST_CONSULTATION = "First consultation"
FOLLOW_UP = "Follow-up"
INFANT_SESSION = "Infant session"
SPORTS_SESSION = "Sports session"

MORNING = TimeRange(time(9), time(12, 30))
AFTERNOON = TimeRange(time(13, 30), time(19))
HOURS_BY_WEEKDAY = {weekday: [MORNING, AFTERNOON] for weekday in range(5)} | {5: [MORNING], 6: []}

PROFILE = {
    "intro": "Gentle, hands-on care for back and neck pain, sports injuries, pregnancy and "
    "infants. Please bring any recent scans and wear comfortable clothes.",
    "address": "14 rue des Capucins\n69001 Lyon",
    "phone": "+33465710142",
    "registration_number": "RPPS 10000000000",
    "receipt_footer": "VAT exempt under article 261 of the French General Tax Code.",
    "payment_account_id": "fake-account",
}

# Start time, client, service.
TODAY_APPOINTMENTS = [
    (time(9), "Camille Roux", FIRST_CONSULTATION),
    (time(10, 15), "Idris Benali", FOLLOW_UP),
    (time(11, 30), "Nora Lindqvist", FIRST_CONSULTATION),
    (time(13, 30), "Tom Okafor", INFANT_SESSION),
    (time(14, 30), "Elena Marchetti", FOLLOW_UP),
    (time(17), "Paul Girard", SPORTS_SESSION),
]
WEEKLY_CLIENT = "Idris Benali"
ARCHIVED_CLIENT = "Gérard Fontaine"
INFANTS = ["Tom Okafor", "Zoé Lambert", "Lou Perrin", "Milo Costa"]
ATHLETES = ["Paul Girard", "Maya Haddad", "Marc Delorme", "Sam Whitaker", "Chloé Nguyen"]
REGULARS = [
    *("Elena Marchetti", "Hugo Lefèvre", "Inès Carvalho", "Jon Etxeberria", "Alice Bonnet"),
    *("Ana Popescu", "Bastien Morel", "Claire Dubois", "Djibril Sow", "Élodie Garnier"),
    *("Fatima Zahraoui", "Hélène Vasseur", "Julien Mercier", "Karim Mansour", "Lucie Faure"),
    *("Mathis Renaud", "Noémie Blanc", "Olivier Chevalier"),
]
NEW_CLIENTS = [
    *("Léa Martin", "Yann Petit", "Rita Almeida", "Omar Diallo", "Priya Raman", "Quentin Roche"),
    *("Sofia Keller", "Théo Barbier", "Valérie Noël", "William Hart", "Yasmine Amrani"),
    "Marie-Charlotte de La Tour",
]
CLIENTS_WITHOUT_EMAIL = {"Gérard Fontaine", "Hélène Vasseur", "Olivier Chevalier"}

CLIENT_NOTES = {
    "Camille Roux": "Desk job, cycles to work. Referred by her GP for neck pain.",
    "Idris Benali": "L4-L5 disc herniation two years ago. No rotation techniques.",
    "Elena Marchetti": "Violinist. Recurring tension in the left shoulder before concerts.",
    "Tom Okafor": "Comes with his mother, Ada. Prefers turning his head to the right.",
    "Paul Girard": "Training for a marathon. Sprained his right ankle last summer.",
    "Hugo Lefèvre": "Carpenter. Prefers early appointments.",
    "Inès Carvalho": "Migraines about twice a month. Keep the lights low.",
    "Hélène Vasseur": "Osteoporosis: soft techniques only. Confirm by phone.",
    "Maya Haddad": "Climber. Old pulley injury, left ring finger.",
}
SESSION_NOTES = {
    FIRST_CONSULTATION: [
        "Low back pain for three weeks, worse when sitting. No red flags. Review in a month.",
        "Neck stiffness and headaches. Worked on the upper back and advised on desk height.",
    ],
    FOLLOW_UP: [
        "Pain down from 6 to 3. Continue the morning stretches.",
        "Sleeping better. Still some restriction in the right hip.",
        "Flare-up after a long drive. Soft tissue work; heat at home.",
        "Full range of motion is back. Next visit only if needed.",
    ],
    INFANT_SESSION: ["Turns the head more freely. More tummy time advised."],
    SPORTS_SESSION: [
        "Tight calves after a long run. Halve the training load this week.",
        "Ankle stable. Added single-leg balance exercises.",
    ],
}


def build_onboarding_request() -> OnboardingRequest:
    services = [
        (FIRST_CONSULTATION, 60, 7000, "#2F7D6B"),
        (FOLLOW_UP, 45, 6000, "#6B5BC4"),
        (INFANT_SESSION, 45, 5500, "#C2573A"),
        (SPORTS_SESSION, 60, 7500, "#2F6FB0"),
    ]
    return OnboardingRequest.model_validate(
        {
            "display_name": "Anna Moreau",
            "profession": "osteopathy",
            "timezone": "Europe/Paris",
            "currency": "EUR",
            "language": "en",
            "country": "FR",
            "services": [
                {"name": name, "duration_min": duration, "price_cents": price, "colour": colour}
                for name, duration, price, colour in services
            ],
            "availability": [
                {"weekday": weekday, **time_range._asdict()}
                for weekday, time_ranges in HOURS_BY_WEEKDAY.items()
                for time_range in time_ranges
            ],
        }
    )

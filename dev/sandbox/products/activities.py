from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Any

from dev.sandbox.errors import RefusalError
from dev.sandbox.products.base import ProductOffer, SandboxProduct, create_random
from dev.sandbox.products.places import get_price_factor, get_zone
from dev.sandbox.store import Document
from dev.sandbox.supplier.prices import create_price_lines
from safardesk.core.clock import get_now
from safardesk.core.product import Product
from safardesk.integrations.supplier.offers import PenaltyTier, TravellerSlot, TravellerType
from safardesk.products.activities.schemas import (
    ActivityDetails,
    ActivityOption,
    ActivityOptions,
    ActivitySelection,
    TicketCount,
    TicketType,
)
from safardesk.products.places import Place

COMMISSION_PERCENT = 12
SALE_CUTOFF = timedelta(hours=3)
# The id, name, description and price in percent of an adult's in a small group.
OPTIONS = [
    ("group", "Small group", "Up to 12 guests, with a guide", 100),
    ("private", "Private", "Your own guide, with hotel pickup", 180),
]
TICKET_TYPES = [
    ("adult", "Adult", "12 to 59 years", 100),
    ("child", "Child", "3 to 11 years", 60),
    ("senior", "Senior", "60 years and over", 80),
]


@dataclass(frozen=True)
class Template:
    category: str
    title: str
    description: str
    duration_minutes: int
    adult_rupees: int
    start_hours: tuple[int, ...]


TEMPLATES = [
    Template(
        "sightseeing",
        "{} highlights tour",
        "The main sights in one day, with entry tickets.",
        420,
        1800,
        (8, 9),
    ),
    Template(
        "culture",
        "Old {} heritage walk",
        "Lanes, markets and monuments with a historian.",
        150,
        700,
        (7, 10, 16),
    ),
    Template("food", "{} street food trail", "Eight tastings at family-run stalls.", 180, 1200, (11, 17, 18)),
    Template("cruise", "Sunset boat ride in {}", "An evening on the water, with snacks.", 90, 900, (16, 17)),
    Template(
        "nature", "Sunrise nature trail near {}", "An easy guided walk, with breakfast.", 210, 1000, (5, 6)
    ),
    Template(
        "adventure",
        "{} cycling adventure",
        "Twenty kilometres of back roads. Bicycle included.",
        240,
        1600,
        (6, 15),
    ),
    Template(
        "food",
        "Cooking class in {}",
        "Cook four dishes in a home kitchen, then eat them.",
        200,
        2200,
        (10, 16),
    ),
    Template(
        "culture",
        "{} music and dance evening",
        "A live performance, with reserved seats.",
        100,
        600,
        (19, 21),
    ),
]


class SandboxActivities(SandboxProduct):
    product = Product.ACTIVITY

    def list_offers(self, supplier_id: str, criteria: Document) -> list[ProductOffer]:
        city, day = Place.model_validate(criteria["city"]), date.fromisoformat(criteria["date"])
        zone, price_factor = get_zone(city), get_price_factor(city)
        offers = []
        for index, template in enumerate(TEMPLATES):
            all_start_times = [datetime.combine(day, time(hour), zone) for hour in template.start_hours]
            start_times = [
                start_time for start_time in all_start_times if start_time > get_now() + SALE_CUTOFF
            ]
            if not start_times:
                continue
            adult_paise = (
                100 * template.adult_rupees * price_factor * create_random(city.id, index).uniform(0.85, 1.2)
            )
            details = ActivityDetails(
                activity_id=f"{city.id}-a{index}",
                title=template.title.format(city.name),
                category=template.category,
                description=template.description,
                city_name=city.name,
                meeting_point=f"Tourist office, {city.name}",
                duration_minutes=template.duration_minutes,
                options=list_options(adult_paise, start_times),
            )
            ticket_counts = {"adult": criteria["adultCount"], "child": criteria["childCount"]}
            net_paise = calculate_net_paise(details.options[0], ticket_counts)
            offers.append(
                ProductOffer(
                    key=details.activity_id,
                    net_paise=net_paise,
                    commission_paise=net_paise * COMMISSION_PERCENT // 100,
                    details=details.to_json_object(),
                    cancellation_policy=create_policy(start_times[0], net_paise),
                )
            )
        return offers

    def create_quote(
        self, criteria: Document, offers: list[ProductOffer], options: Document
    ) -> dict[str, Any]:
        details, choice = (
            ActivityDetails.model_validate(offers[0].details),
            ActivityOptions.model_validate(options),
        )
        option = next((option for option in details.options if option.id == choice.option_id), None)
        if option is None or choice.starts_at not in option.start_times:
            raise RefusalError("sold_out", f"optionId={choice.option_id} has no slot at {choice.starts_at}")
        net_paise = calculate_net_paise(option, choice.ticket_counts)
        if not net_paise:
            raise RefusalError("invalid_request", "ticketCounts has no ticket of the option")
        details.selection = ActivitySelection(
            option_name=option.name,
            starts_at=option.start_times[option.start_times.index(choice.starts_at)],
            tickets=[
                TicketCount(name=ticket_type.name, count=count)
                for ticket_type in option.ticket_types
                if (count := choice.ticket_counts.get(ticket_type.id))
            ],
        )
        return {
            "details": details.to_json_object(),
            "traveller_slots": [TravellerSlot(type=TravellerType.ADULT, label="Lead traveller")],
            "price_lines": create_price_lines(
                net_paise, net_paise * COMMISSION_PERCENT // 100, {(None, 0): 1}
            ),
            "cancellation_policy": create_policy(choice.starts_at, net_paise),
            "rules": ["Reach the meeting point 15 minutes early."],
        }


def list_options(adult_paise: float, start_times: list[datetime]) -> list[ActivityOption]:
    return [
        ActivityOption(
            id=option_id,
            name=option_name,
            description=option_description,
            start_times=start_times,
            ticket_types=[
                TicketType(
                    id=type_id,
                    name=name,
                    description=description,
                    net_paise=1000 * round(adult_paise * option_percent * percent / 10**7),
                )
                for type_id, name, description, percent in TICKET_TYPES
            ],
        )
        for option_id, option_name, option_description, option_percent in OPTIONS
    ]


def calculate_net_paise(option: ActivityOption, ticket_counts: dict[str, int]) -> int:
    return sum(
        ticket_type.net_paise * ticket_counts.get(ticket_type.id, 0) for ticket_type in option.ticket_types
    )


def create_policy(starts_at: datetime, net_paise: int) -> list[PenaltyTier]:
    return [PenaltyTier(starts_at=starts_at - timedelta(hours=24), penalty_paise=net_paise)]

"""The sandbox's coaches and their seat layouts."""

from collections.abc import Callable
from dataclasses import dataclass

from safardesk.products.buses.schemas import BusSeat

# A seat's `net_paise` here is its price in percent of the trip's base fare.
LayoutBuilder = Callable[[], list[BusSeat]]


def _create_seat(number: str, deck: str, row: int, column: int, price_percent: int, **size: int) -> BusSeat:
    return BusSeat(
        number=number, deck=deck, row=row, column=column, is_available=True, net_paise=price_percent, **size
    )


def build_berths(deck: str, columns: tuple[int, ...] = (0, 2, 3)) -> list[BusSeat]:
    """A single berth on the left of the aisle costs more, and the upper deck less."""
    positions = [(row, column) for row in range(0, 12, 2) for column in columns]
    return [
        _create_seat(
            f"{deck[0].upper()}{number}",
            deck,
            row,
            column,
            100 + 20 * (column == 0) + 10 * (deck == "lower"),
            length=2,
        )
        for number, (row, column) in enumerate(positions, 1)
    ]


def build_seats(
    columns: tuple[int, ...], row_count: int, back_row_columns: tuple[int, ...] = ()
) -> list[BusSeat]:
    positions = [(row, column) for row in range(row_count) for column in columns]
    positions += [(row_count, column) for column in back_row_columns]
    return [
        _create_seat(str(number), "lower", row, column, 80 if row < row_count - 2 else 70)
        for number, (row, column) in enumerate(positions, 1)
    ]


def build_sleeper_layout() -> list[BusSeat]:
    rear_berth = _create_seat("U19", "upper", 12, 2, 90, width=2)
    return [*build_berths("lower"), *build_berths("upper"), rear_berth]


def build_seater_layout() -> list[BusSeat]:
    return build_seats((0, 1, 3, 4), row_count=10, back_row_columns=(0, 1, 2, 3, 4))


def build_mixed_layout() -> list[BusSeat]:
    return [*build_berths("lower", columns=(0,)), *build_seats((2, 3), row_count=12), *build_berths("upper")]


@dataclass(frozen=True)
class Coach:
    name: str
    is_ac: bool
    paise_per_km: int
    build_layout: LayoutBuilder


COACHES = [
    Coach("AC sleeper (2+1)", True, 190, build_sleeper_layout),
    Coach("AC seater (2+2)", True, 170, build_seater_layout),
    Coach("AC seater and sleeper (2+1)", True, 175, build_mixed_layout),
    Coach("Non-AC sleeper (2+1)", False, 140, build_sleeper_layout),
    Coach("Non-AC seater (2+2)", False, 120, build_seater_layout),
]

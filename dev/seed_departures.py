"""Sample series seats for the coming weeks."""

from datetime import timedelta

from sqlalchemy import select

from dev.sandbox.products.base import PNR_CHARACTERS, create_random
from safardesk.core.clock import get_india_date
from safardesk.extensions import db
from safardesk.inventory.departures.columns import COLUMNS
from safardesk.inventory.departures.importer import parse_departures, save_departures
from safardesk.inventory.departures.models import Departure

SAMPLE_DAY_OFFSETS = range(3, 46)
SAMPLE_ROWS = [
    "QP 1128,DEL,BOM,{date},09:40,11:55,Series,6,4200,210,7,15,Non-refundable,24,{pnr},1750,1,1",
    "6E 6401,DEL,GOI,{date},10:50,13:25,Pre-purchased,12,4850,350,7,15,3000,24,{pnr},,1,",
    "6E 6402,GOI,DEL,{date},14:05,16:40,Pre-purchased,12,4950,350,7,15,3000,24,{pnr},,,1",
    "IX 247,BOM,DXB,{date},23:10,01:05,Group,30,9900,800,7,30,Non-refundable,48,{pnr},,2,2",
]


def seed_departures() -> None:
    if db.session.scalar(select(Departure.id).limit(1)):
        return
    lines = [",".join(column.heading for column in COLUMNS)]
    for day_offset in SAMPLE_DAY_OFFSETS:
        for row in SAMPLE_ROWS:
            pnr = "".join(create_random(row, day_offset).choices(PNR_CHARACTERS, k=6))
            lines.append(row.format(date=get_india_date() + timedelta(days=day_offset), pnr=pnr))
    save_departures(parse_departures("\n".join(lines).encode()))

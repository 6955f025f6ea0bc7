"""The demo child's business: a card, and a booking in each state that the screens show."""

import io
from dataclasses import dataclass
from datetime import date, timedelta
from enum import IntEnum, auto

from PIL import Image, ImageDraw, ImageFont

from dev.demo_client import DemoClient

CARD = {
    "name": "Sparkle Wash",
    "tagline": "Shiny cars, happy neighbours",
    "color": "ocean",
    "icon": "car",
}
CARD_DAY_INDEX = 7


class Stage(IntEnum):
    """The last step that a demo booking takes."""

    REQUESTED = auto()
    APPROVED = auto()
    INVOICED = auto()
    PAID = auto()


@dataclass(frozen=True)
class DemoBooking:
    customer_label: str
    service: str
    price: int
    stage: Stage
    # Further invoice lines, as (description, quantity, unit price).
    extra_items: tuple[tuple[str, int, int], ...] = ()


BOOKINGS = {
    8: DemoBooking("Grandad", "Car wash", 500, Stage.PAID),
    14: DemoBooking("Auntie Jo", "Car wash", 500, Stage.PAID, (("Wheels", 4, 50),)),
    20: DemoBooking("Mr Patel", "Bike clean", 300, Stage.PAID),
    24: DemoBooking("Grandad", "Car wash", 500, Stage.INVOICED, (("Inside windows", 1, 100),)),
    26: DemoBooking("Auntie Jo", "Car wash", 500, Stage.APPROVED),
    27: DemoBooking("Next door", "Van wash", 700, Stage.REQUESTED),
}


def create_business_records(
    parent: DemoClient, child: DemoClient, day_index: int, day: date
) -> None:
    if day_index == CARD_DAY_INDEX:
        photo_id = child.upload_photo("business", _draw_card())
        card_id = child.create_record("/business-cards", photoId=photo_id, **CARD)
        parent.send_request("POST", f"/business-cards/{card_id}/decision", isApproved=True)
    if booking := BOOKINGS.get(day_index):
        _create_booking(parent, child, booking, day)


def _create_booking(parent: DemoClient, child: DemoClient, booking: DemoBooking, day: date) -> None:
    job_date = day if booking.stage >= Stage.INVOICED else day + timedelta(days=4)
    booking_id = child.create_record(
        "/bookings",
        customerLabel=booking.customer_label,
        service=booking.service,
        price=booking.price,
        date=str(job_date),
    )
    if booking.stage >= Stage.APPROVED:
        parent.send_request("POST", f"/bookings/{booking_id}/decision", isApproved=True)
    if booking.stage < Stage.INVOICED:
        return
    lines = [(booking.service, 1, booking.price), *booking.extra_items]
    items = [
        {"description": description, "quantity": quantity, "unitPrice": unit_price}
        for description, quantity, unit_price in lines
    ]
    invoice_id = child.create_record("/invoices", bookingId=booking_id, items=items)
    child.send_request("POST", f"/invoices/{invoice_id}/send")
    if booking.stage is Stage.PAID:
        parent.send_request("POST", f"/invoices/{invoice_id}/payment")


def _draw_card() -> bytes:
    """Approximate the PNG that the app's card designer exports."""
    image = Image.new("RGB", (1400, 800), "#2F5F78")
    drawing = ImageDraw.Draw(image)
    drawing.circle((1340, 180), 340, fill="#446F84")
    drawing.circle((1400, 680), 240, fill="#406B82")
    drawing.text((80, 490), CARD["name"], fill="#FFFAF2", font=ImageFont.load_default(120))
    drawing.text((80, 640), CARD["tagline"], fill="#FFFAF2", font=ImageFont.load_default(60))
    output = io.BytesIO()
    image.save(output, "PNG")
    return output.getvalue()

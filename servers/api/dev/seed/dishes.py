"""Draws the seed's photos: a dish from above, on a table."""

from collections.abc import Callable
from functools import cache
from io import BytesIO
from math import cos, sin, tau
from typing import Literal

from PIL import Image, ImageDraw, ImageFilter

from forkroll.photos.images import EncodedImage, reencode_jpeg

WIDTH = 1200
HEIGHT = 900

Dish = Literal["ramen", "miso_ramen", "sushi", "pizza", "hot_pot", "salad", "dumplings"]


class Table:
    """Coordinates are offsets from the center."""

    def __init__(self, color: str, joint_color: str) -> None:
        image = Image.new("RGB", (WIDTH, HEIGHT), color)
        draw = ImageDraw.Draw(image)
        for top in range(0, HEIGHT, 180):
            draw.line([(0, top), (WIDTH, top)], joint_color, width=5)
        draw.ellipse(self.get_box(18, 26, 400, 400), joint_color)
        self.image = image.filter(ImageFilter.BoxBlur(6))
        self.draw = ImageDraw.Draw(self.image)

    @staticmethod
    def get_box(x: float, y: float, radius_x: int, radius_y: int) -> list[float]:
        center_x, center_y = WIDTH / 2 + x, HEIGHT / 2 + y
        return [center_x - radius_x, center_y - radius_y, center_x + radius_x, center_y + radius_y]

    def draw_circles(self, x: float, y: float, *layers: tuple[int, str]) -> None:
        for radius, color in layers:
            self.draw.ellipse(self.get_box(x, y, radius, radius), color)

    def scatter_circles(self, count: int, spread: int, *layers: tuple[int, str]) -> None:
        """Follows a sunflower's spiral, which covers a disk evenly."""
        for index in range(count):
            distance, angle = spread * ((index + 0.5) / count) ** 0.5, index * 2.4 + count
            self.draw_circles(distance * cos(angle), distance * sin(angle), *layers)

    def draw_chopsticks(self) -> None:
        for offset in (0, 40):
            self.draw.line([(1060 + offset, 90), (1030 + offset, 820)], "#F1DDB5", width=16)


def draw_ramen(table: Table, bowl_color: str, broth_color: str) -> None:
    table.draw_circles(0, 0, (390, bowl_color), (355, "#FBF3E4"), (325, broth_color))
    for radius in range(40, 280, 26):
        box = table.get_box(10, 10, radius, radius)
        table.draw.arc(box, radius * 3, radius * 3 + 290, "#FCE3A1", width=13)
    for y in (-90, 90):
        table.draw_circles(-165, y, (105, "#A9603A"), (85, "#EBC3A2"))
    table.draw_circles(160, 130, (88, "#FFFDF6"), (48, "#F59E0B"))
    for index in range(14):
        table.draw_circles(30 + index * 47 % 190, -220 + index * 71 % 150, (17, "#4C9A3F"))
    table.draw_chopsticks()


def draw_sushi(table: Table) -> None:
    table.draw_circles(0, 0, (390, "#E9E4DA"), (365, "#F8F5EE"))
    for x, color in ((-195, "#C8303A"), (-65, "#F78B57"), (65, "#F3C9A8"), (195, "#F6C945")):
        table.draw.rounded_rectangle(table.get_box(x, -65, 56, 130), 52, "#DDD6C6")
        table.draw.rounded_rectangle(table.get_box(x, -75, 50, 135), 46, color)
        for y in range(-160, 30, 45):
            table.draw.arc(table.get_box(x, y + 30, 50, 34), 215, 325, "#FDEBDD", width=5)
    for x, color in ((-150, "#F78B57"), (0, "#6DB04B"), (150, "#C8303A")):
        table.draw_circles(x, 185, (68, "#1E2B22"), (57, "#FFFFFF"), (26, color))
    table.draw_chopsticks()


def draw_pizza(table: Table) -> None:
    table.draw_circles(0, 0, (400, "#F7F4EE"), (365, "#DDA15A"), (315, "#CF3F27"))
    table.scatter_circles(9, 260, (62, "#FFE9B8"), (48, "#FFF6DC"))
    table.scatter_circles(12, 275, (24, "#2F7D35"), (14, "#4C9A3F"))


def draw_hot_pot(table: Table) -> None:
    table.draw_circles(0, 0, (390, "#26262B"), (360, "#3C3C44"), (335, "#B5200F"))
    table.scatter_circles(11, 270, (58, "#E2601F"), (44, "#F8E3C2"))
    table.scatter_circles(46, 310, (15, "#7A0F08"))
    table.scatter_circles(21, 200, (13, "#5DAE46"))
    table.draw_chopsticks()


def draw_salad(table: Table) -> None:
    table.draw_circles(0, 0, (390, "#FFFFFF"), (345, "#E8EFE0"))
    table.scatter_circles(34, 270, (72, "#3F8F3A"), (58, "#74BE55"))
    table.scatter_circles(8, 260, (40, "#D93A2B"), (24, "#F2705B"))
    table.scatter_circles(15, 240, (18, "#FFF6DC"))


def draw_dumplings(table: Table) -> None:
    table.draw_circles(0, 0, (390, "#B98543"), (360, "#E2B873"), (335, "#C99A55"))
    for index in range(7):
        distance, angle = 210 * bool(index), index * tau / 6
        x, y = distance * cos(angle), distance * sin(angle)
        table.draw_circles(x, y, (98, "#EADBBE"), (90, "#FBF3E4"))
        for start in range(0, 360, 40):
            table.draw.pieslice(table.get_box(x, y, 62, 62), start, start + 7, "#E0CDA8")
    table.draw_chopsticks()


# The table's two colors, and the function that draws the dish.
DRAWINGS: dict[Dish, tuple[str, str, Callable[[Table], None]]] = {
    "ramen": ("#8A5A30", "#5E3B1E", lambda table: draw_ramen(table, "#B3261E", "#E3A444")),
    "miso_ramen": ("#C9A878", "#987748", lambda table: draw_ramen(table, "#1F3A5F", "#C9762B")),
    "sushi": ("#2F3B47", "#171F27", draw_sushi),
    "pizza": ("#6B4226", "#452812", draw_pizza),
    "hot_pot": ("#7A4A2A", "#4A2A14", draw_hot_pot),
    "salad": ("#D9C7A8", "#B09C78", draw_salad),
    "dumplings": ("#6E2620", "#431410", draw_dumplings),
}


@cache
def draw_dish(dish: Dish) -> EncodedImage:
    color, joint_color, draw = DRAWINGS[dish]
    table = Table(color, joint_color)
    draw(table)
    jpeg = BytesIO()
    table.image.save(jpeg, "JPEG", quality=95)
    return reencode_jpeg(jpeg)

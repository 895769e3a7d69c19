"""Draws the photo of the seeded chats."""

from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw

PHOTO_WIDTH = 1200
PHOTO_HEIGHT = 900

# Offsets from the center, radius and color, from the bottom layer to the top.
BOWL_CIRCLES = [
    (14, 20, 395, "#5E3B1E"),
    (0, 0, 390, "#B3261E"),
    (0, 0, 355, "#FBF3E4"),
    (0, 0, 325, "#E3A444"),
]
TOPPING_CIRCLES = [
    (-170, -90, 105, "#A9603A"),
    (-170, -90, 85, "#EBC3A2"),
    (-160, 90, 105, "#A9603A"),
    (-160, 90, 85, "#EBC3A2"),
    (160, 130, 88, "#FFFDF6"),
    (160, 130, 48, "#F59E0B"),
    *((30 + index * 47 % 190, -220 + index * 71 % 150, 17, "#4C9A3F") for index in range(14)),
]


def get_circle_box(x: int, y: int, radius: int) -> tuple[int, int, int, int]:
    center_x, center_y = PHOTO_WIDTH // 2 + x, PHOTO_HEIGHT // 2 + y
    return center_x - radius, center_y - radius, center_x + radius, center_y + radius


@cache
def draw_noodle_bowl() -> bytes:
    image = Image.new("RGB", (PHOTO_WIDTH, PHOTO_HEIGHT), "#8A5A30")
    draw = ImageDraw.Draw(image)
    for top in range(0, PHOTO_HEIGHT, 180):
        draw.line([(0, top), (PHOTO_WIDTH, top)], "#74491F", width=5)
    for x, y, radius, color in BOWL_CIRCLES:
        draw.ellipse(get_circle_box(x, y, radius), color)
    for radius in range(40, 280, 26):
        draw.arc(get_circle_box(10, 10, radius), radius * 3, radius * 3 + 290, "#FCE3A1", width=13)
    for x, y, radius, color in TOPPING_CIRCLES:
        draw.ellipse(get_circle_box(x, y, radius), color)
    for offset in (0, 40):
        draw.line([(1060 + offset, 90), (1030 + offset, 820)], "#F1DDB5", width=16)
    jpeg = BytesIO()
    image.save(jpeg, "JPEG", quality=85)
    return jpeg.getvalue()

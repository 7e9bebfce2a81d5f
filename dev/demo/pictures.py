"""Draws the pictures that data/pictures.yaml describes."""

import io
import math
import random
from dataclasses import dataclass
from functools import cache

from PIL import Image, ImageDraw, ImageFilter, ImageFont, ImageOps

from dev.demo.data_files import load_data

PICTURES = load_data("pictures.yaml")
DEFAULT_SIZE = (960, 600)
# ImageDraw does not antialias, so each shape is drawn larger and then reduced.
SUPERSAMPLING_FACTOR = 2
GLOW_RADIUS_PIXELS = 28
OPAQUE = 255


@dataclass(frozen=True)
class Mask:
    """The opacity channel of one shape."""

    draw: ImageDraw.ImageDraw
    width: int
    height: int


def draw_circle(mask: Mask, x: float, y: float, radius: float) -> None:
    mask.draw.circle((x * mask.width, y * mask.height), radius * mask.width, OPAQUE)


def draw_rectangle(mask: Mask, left: float, top: float, right: float, bottom: float) -> None:
    mask.draw.rectangle(
        (left * mask.width, top * mask.height, right * mask.width, bottom * mask.height), OPAQUE
    )


def draw_text(mask: Mask, text: str, y: float, size: float) -> None:
    font = ImageFont.load_default(size * mask.width)
    mask.draw.text((mask.width / 2, y * mask.height), text, OPAQUE, font, anchor="mm")


def draw_specks(mask: Mask, count: int) -> None:
    generator = random.Random(count)
    for _ in range(count):
        center = (generator.uniform(0, mask.width), generator.uniform(0, mask.height))
        mask.draw.circle(center, generator.uniform(1, 4), generator.randint(60, OPAQUE))


def draw_wave(mask: Mask, y: float, amplitude: float, frequency: float) -> None:
    outline = []
    for x in range(mask.width + 1):
        angle = frequency * (x / mask.width + 1)
        displacement = amplitude * (math.sin(angle) + 0.35 * math.sin(2.3 * angle))
        outline.append((x, (y + displacement) * mask.height))
    mask.draw.polygon([*outline, (mask.width, mask.height), (0, mask.height)], OPAQUE)


def draw_jellyfish(mask: Mask, x: float, y: float, radius: float) -> None:
    def locate_point(horizontal_radii: float, vertical_radii: float) -> tuple[float, float]:
        return (
            x + horizontal_radii * radius
        ) * mask.width, y * mask.height + vertical_radii * radius * mask.width

    for index in range(-4, 5):
        depths = [step / 40 for step in range(110 - 9 * abs(index) + 14 * (index % 2))]
        tentacle = [
            locate_point(0.19 * index + 0.08 * depth * math.sin(3.5 * depth + index), depth)
            for depth in depths
        ]
        thickness = 0.05 if abs(index) < 2 else 0.02
        mask.draw.line(tentacle, 190 - 20 * abs(index), round(thickness * radius * mask.width), "curve")
    for step in range(40):
        scale = 1 - step / 50
        bounds = [locate_point(-scale, -0.85 * scale), locate_point(scale, 0.85 * scale)]
        mask.draw.pieslice(bounds, 180, 360, 240 - 4 * step)
    mask.draw.ellipse([locate_point(-1, -0.12), locate_point(1, 0.12)], 225)


SHAPE_FUNCTIONS = {
    "circle": draw_circle,
    "rectangle": draw_rectangle,
    "text": draw_text,
    "specks": draw_specks,
    "wave": draw_wave,
    "jellyfish": draw_jellyfish,
}


def add_shape(image: Image.Image, *, type: str, color: str, glows: bool = False, **geometry: float) -> None:
    opacity = Image.new("L", (image.width * SUPERSAMPLING_FACTOR, image.height * SUPERSAMPLING_FACTOR))
    SHAPE_FUNCTIONS[type](Mask(ImageDraw.Draw(opacity), *opacity.size), **geometry)
    opacity = opacity.reduce(SUPERSAMPLING_FACTOR)
    if glows:
        image.paste(color, mask=opacity.filter(ImageFilter.GaussianBlur(GLOW_RADIUS_PIXELS)))
    image.paste(color, mask=opacity)


@cache
def draw_picture(filename: str) -> bytes:
    """Return the PNG data of the picture `filename`."""
    picture = PICTURES[filename]
    gradient = Image.linear_gradient("L").resize(picture.get("size", DEFAULT_SIZE))
    image = ImageOps.colorize(gradient, *picture["gradient"])
    for shape in picture["shapes"]:
        add_shape(image, **shape)
    output = io.BytesIO()
    image.save(output, "PNG")
    return output.getvalue()

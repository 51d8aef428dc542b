"""Finds and reads the text of a photo with RapidOCR on ONNX Runtime."""

from importlib.resources import files
from io import BytesIO
from statistics import mean

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps
from rapidocr import RapidOCR
from rapidocr.ch_ppocr_det import TextDetOutput

from shiftmark.receipts.extraction.layout import TextBox

MAX_IMAGE_SIDE_PX = 2000
MIN_IMAGE_SIDE_PX = 1000
DETECTION_SIDE_PX = 1440
# Text that spans less than this fraction of the photo's longer side is cropped and detected again.
MIN_TEXT_COVERAGE = 0.5
ZOOM_MARGIN = 0.15
MAX_BOX_COUNT = 400
ORIENTATION_SAMPLE_COUNT = 12
MIN_TEXT_SCORE = 0.6
MIN_UPRIGHT_SCORE = 0.8
THREAD_COUNT = 2

MODEL_DIRECTORY = files("rapidocr") / "models"
ENGINE_PARAMETERS = {
    # Explicit model paths keep RapidOCR from downloading anything.
    "Det.model_path": str(MODEL_DIRECTORY / "PP-OCRv6_det_small.onnx"),
    "Cls.model_path": str(MODEL_DIRECTORY / "ch_ppocr_mobile_v2.0_cls_mobile.onnx"),
    "Rec.model_path": str(MODEL_DIRECTORY / "PP-OCRv6_rec_small.onnx"),
    "Det.limit_type": "max",
    "Det.limit_side_len": DETECTION_SIDE_PX,
    # On a CPU, padding short texts to a common width costs more than batching saves.
    "Rec.rec_batch_num": 1,
    "Rec.rec_img_shape": [3, 48, 160],
    "Global.use_preprocess_img": False,
    "Global.use_vertical_padding": False,
    "Global.log_level": "error",
    "EngineConfig.onnxruntime.intra_op_num_threads": THREAD_COUNT,
}

Pixels = NDArray[np.uint8]
# Shape (box count, 4, 2): each box's corners, clockwise from the top left of its text.
Quadrilaterals = NDArray[np.float32]


class TextRecogniser:
    def __init__(self) -> None:
        self._engine = RapidOCR(params=ENGINE_PARAMETERS)

    def recognise_text(self, image: bytes) -> list[TextBox]:
        pixels, boxes = self._locate_text(Image.open(BytesIO(image)))
        if boxes is None:
            return []
        boxes = self._orient_boxes(pixels, boxes)
        text_boxes, mean_score = self._read_boxes(pixels, boxes)
        if mean_score >= MIN_UPRIGHT_SCORE:
            return text_boxes
        # The classifier misjudges some till fonts, and inverted text is read with low scores.
        inverted_boxes, inverted_score = self._read_boxes(pixels, np.roll(boxes, 2, axis=1))
        return inverted_boxes if inverted_score > mean_score else text_boxes

    def _read_boxes(self, pixels: Pixels, boxes: Quadrilaterals) -> tuple[list[TextBox], float]:
        """Return the legible text of `boxes`, and the mean recognition score of all of them."""
        recognition = self._engine.recognize_txt(self._engine.crop_text_regions(pixels, boxes))
        text_boxes = [
            _build_text_box(text.strip(), corners)
            for text, score, corners in zip(
                recognition.txts or (), recognition.scores, boxes, strict=True
            )
            if text.strip() and score >= MIN_TEXT_SCORE
        ]
        return text_boxes, float(np.mean(recognition.scores))

    def _locate_text(self, photo: Image.Image) -> tuple[Pixels, Quadrilaterals | None]:
        """Return the pixels to read and their text boxes, zooming in on a distant receipt.

        The detector merges or misses lines that are only a few pixels high.
        """
        pixels = _scale_image(photo)
        boxes = self._detect_boxes(pixels)
        if boxes is None:
            return pixels, None
        corners = boxes.reshape(-1, 2) * photo.width / pixels.shape[1]
        text_side_px = np.ptp(corners, axis=0).max()
        if text_side_px >= MIN_TEXT_COVERAGE * max(photo.size):
            return pixels, boxes
        margin_px = ZOOM_MARGIN * text_side_px
        left, top = np.maximum(corners.min(axis=0) - margin_px, 0).tolist()
        right, bottom = np.minimum(corners.max(axis=0) + margin_px, photo.size).tolist()
        pixels = _scale_image(photo.crop((left, top, right, bottom)))
        return pixels, self._detect_boxes(pixels)

    def _detect_boxes(self, pixels: Pixels) -> Quadrilaterals | None:
        detection = self._engine(pixels, use_cls=False, use_rec=False)
        if not isinstance(detection, TextDetOutput) or detection.boxes is None:
            return None
        boxes: Quadrilaterals = detection.boxes[:MAX_BOX_COUNT].astype(np.float32)
        return boxes

    def _orient_boxes(self, pixels: Pixels, boxes: Quadrilaterals) -> Quadrilaterals:
        """Reorder the corners of `boxes` to follow the text of a sideways or inverted photo.

        One orientation is chosen for the whole photo: the classifier misjudges single boxes.
        """
        widths = np.linalg.norm(boxes[:, 1] - boxes[:, 0], axis=1)
        heights = np.linalg.norm(boxes[:, 3] - boxes[:, 0], axis=1)
        if heights.sum() > widths.sum():
            boxes = np.roll(boxes, 1, axis=1)
        longest = boxes[np.argsort(np.maximum(widths, heights))[-ORIENTATION_SAMPLE_COUNT:]]
        _, result = self._engine.cls_and_rotate(self._engine.crop_text_regions(pixels, longest))
        inverted_probability = mean(
            float(score if angle == "180" else 1 - score) for angle, score in result.cls_res or ()
        )
        return np.roll(boxes, 2, axis=1) if inverted_probability > 0.5 else boxes


def _scale_image(image: Image.Image) -> Pixels:
    """Return BGR pixels, with the longer side scaled into the range that the models read well."""
    side_px = min(max(*image.size, MIN_IMAGE_SIDE_PX), MAX_IMAGE_SIDE_PX)
    scaled = ImageOps.contain(image.convert("RGB"), (side_px, side_px))
    return np.ascontiguousarray(np.asarray(scaled)[:, :, ::-1])


def _build_text_box(text: str, corners: NDArray[np.float32]) -> TextBox:
    top_left, top_right, bottom_right, bottom_left = (complex(x, y) for x, y in corners)
    return TextBox(
        text=text,
        start=(top_left + bottom_left) / 2,
        end=(top_right + bottom_right) / 2,
        height=abs(bottom_left - top_left),
    )

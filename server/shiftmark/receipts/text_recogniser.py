"""Finds and reads the text of a photo with RapidOCR on ONNX Runtime."""

import math
from importlib.resources import files
from io import BytesIO
from statistics import mean

import numpy as np
from numpy.typing import NDArray
from PIL import Image
from rapidocr import RapidOCR
from rapidocr.ch_ppocr_det import TextDetOutput

from shiftmark.receipts.extraction.layout import TextBox

MIN_DETECTION_SIDE_PX = 960
MAX_DETECTION_SIDE_PX = 2400
# The detector's time and memory grow with the area.
MAX_DETECTION_AREA_PX = 1_500_000
# The detector merges or misses lines whose boxes are much lower than this.
LINE_HEIGHT_PX = 32
# With fewer boxes, the coarse detection has probably missed most of the text.
MIN_CROP_BOX_COUNT = 5
# A fraction of the longer side of the text.
CROP_MARGIN = 0.15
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
    "Det.limit_side_len": MAX_DETECTION_SIDE_PX,
    # The default thresholds miss faded thermal print.
    "Det.thresh": 0.2,
    "Det.box_thresh": 0.35,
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
            _build_text_box(text.strip(), score, corners)
            for text, score, corners in zip(
                recognition.txts or (), recognition.scores, boxes, strict=True
            )
            if text.strip() and score >= MIN_TEXT_SCORE
        ]
        return text_boxes, float(np.mean(recognition.scores))

    def _locate_text(self, photo: Image.Image) -> tuple[Pixels, Quadrilaterals | None]:
        """Return the pixels to read and their text boxes.

        A coarse detection gives the extent and size of the text, and the second zooms in on it.
        """
        boxes = self._detect_boxes(photo, MIN_DETECTION_SIDE_PX / max(photo.size))
        line_height_px = None
        if boxes is not None and len(boxes) >= MIN_CROP_BOX_COUNT:
            photo = _crop_to_boxes(photo, boxes)
            line_height_px = float(np.median(np.minimum(*_measure_sides(boxes))))
        scale = _choose_scale(photo, line_height_px)
        # Text is read at the photo's own resolution, unless the detector's is higher.
        if scale > 1:
            photo, scale = _scale_image(photo, scale), 1
        return _convert_to_bgr(photo), self._detect_boxes(photo, scale)

    def _detect_boxes(self, image: Image.Image, scale: float) -> Quadrilaterals | None:
        """Detect text in `image` resized by `scale`, and return it in `image`'s coordinates."""
        pixels = _convert_to_bgr(_scale_image(image, scale))
        detection = self._engine(pixels, use_cls=False, use_rec=False)
        if not isinstance(detection, TextDetOutput) or detection.boxes is None:
            return None
        boxes: Quadrilaterals = (detection.boxes[:MAX_BOX_COUNT] / scale).astype(np.float32)
        return boxes

    def _orient_boxes(self, pixels: Pixels, boxes: Quadrilaterals) -> Quadrilaterals:
        """Reorder the corners of `boxes` to follow the text of a sideways or inverted photo.

        One orientation is chosen for the whole photo: the classifier misjudges single boxes.
        """
        widths, heights = _measure_sides(boxes)
        if heights.sum() > widths.sum():
            boxes = np.roll(boxes, 1, axis=1)
        longest = boxes[np.argsort(np.maximum(widths, heights))[-ORIENTATION_SAMPLE_COUNT:]]
        _, result = self._engine.cls_and_rotate(self._engine.crop_text_regions(pixels, longest))
        inverted_probability = mean(
            float(score if angle == "180" else 1 - score) for angle, score in result.cls_res or ()
        )
        return np.roll(boxes, 2, axis=1) if inverted_probability > 0.5 else boxes


def _measure_sides(boxes: Quadrilaterals) -> tuple[NDArray[np.float32], NDArray[np.float32]]:
    """Return the widths and the heights of `boxes`."""
    return (
        np.linalg.norm(boxes[:, 1] - boxes[:, 0], axis=1),
        np.linalg.norm(boxes[:, 3] - boxes[:, 0], axis=1),
    )


def _crop_to_boxes(image: Image.Image, boxes: Quadrilaterals) -> Image.Image:
    corners = boxes.reshape(-1, 2)
    margin_px = CROP_MARGIN * np.ptp(corners, axis=0).max()
    left, top = np.maximum(corners.min(axis=0) - margin_px, 0).tolist()
    right, bottom = np.minimum(corners.max(axis=0) + margin_px, image.size).tolist()
    return image.crop((left, top, right, bottom))


def _choose_scale(image: Image.Image, line_height_px: float | None) -> float:
    """Return the scale that suits the detector: the largest one for text of unknown size."""
    max_scale = min(
        MAX_DETECTION_SIDE_PX / max(image.size),
        math.sqrt(MAX_DETECTION_AREA_PX / math.prod(image.size)),
    )
    if not line_height_px:
        return max_scale
    min_scale = MIN_DETECTION_SIDE_PX / max(image.size)
    return min(max(LINE_HEIGHT_PX / line_height_px, min_scale), max_scale)


def _scale_image(image: Image.Image, scale: float) -> Image.Image:
    return image.resize((math.ceil(image.width * scale), math.ceil(image.height * scale)))


def _convert_to_bgr(image: Image.Image) -> Pixels:
    return np.ascontiguousarray(np.asarray(image.convert("RGB"))[:, :, ::-1])


def _build_text_box(text: str, score: float, corners: NDArray[np.float32]) -> TextBox:
    top_left, top_right, bottom_right, bottom_left = (complex(x, y) for x, y in corners)
    return TextBox(
        text=text,
        start=(top_left + bottom_left) / 2,
        end=(top_right + bottom_right) / 2,
        height=abs(bottom_left - top_left),
        score=score,
    )

"""What the whole receipt shows, against which each candidate name is judged."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import islice
from statistics import median

from shiftmark.receipts.extraction.layout import Line
from shiftmark.receipts.extraction.merchant.names import contains_name, is_address
from shiftmark.receipts.extraction.merchant.vocabulary import SHARED_HOSTS
from shiftmark.receipts.extraction.text import keep_alphanumerics

MIN_HEADER_LINE_COUNT = 10
MAX_HEADER_LINE_COUNT = 20
# A multiple of the median line's height.
MIN_LOGO_SIZE = 1.35
# Every candidate is compared with every host.
MAX_HOST_COUNT = 10
HOST = r"[a-z][a-z\d\-]+"
HOST_PATTERN = re.compile(
    rf"(?:ww\. ?|@|//(?!ww))({HOST})(?=\. ?[a-z]{{2,3}}\b)"  # "www.heron.es", "info@heron.es"
    rf"|({HOST})\.(?:com|co\.\w\w)\b"  # "heron.com", "heron.co.uk"
)


@dataclass(frozen=True)
class Page:
    lines: Sequence[Line]

    @cached_property
    def _median_height(self) -> float:
        return median(line.height for line in self.lines)

    @cached_property
    def _full_width_line(self) -> Line:
        """A line that spans the paper. The very widest may include text beside the receipt."""
        return sorted(self.lines, key=lambda line: line.width)[len(self.lines) * 4 // 5]

    @cached_property
    def address_indexes(self) -> list[int]:
        header = self.lines[:MAX_HEADER_LINE_COUNT]
        return [index for index, line in enumerate(header) if is_address(line.text)]

    @cached_property
    def header_line_count(self) -> int:
        # An offer or a survey above the name can push it, and its address, far down.
        return max([MIN_HEADER_LINE_COUNT, *self.address_indexes[:1]])

    @cached_property
    def line_index_by_host(self) -> dict[str, int]:
        """The name in each web or e-mail address, such as "blueheron" in "www.blue-heron.es"."""
        index_by_host = {
            host: index
            for index, line in enumerate(self.lines)
            for match in HOST_PATTERN.finditer(line.normalised_text)
            if (host := keep_alphanumerics(match[1] or match[2])) not in SHARED_HOSTS.split()
        }
        return dict(islice(index_by_host.items(), MAX_HOST_COUNT))

    def get_size(self, line: Line) -> float:
        """Return the height of `line` as a multiple of the median line's."""
        return line.height / self._median_height

    def is_logo(self, line: Line) -> bool:
        return self.get_size(line) >= MIN_LOGO_SIZE

    def is_repeated(self, name: str, line_indexes: range) -> bool:
        """Return whether `name` is printed outside `line_indexes` and the address."""
        return any(
            contains_name(line.text, name)
            for index, line in enumerate(self.lines)
            if index not in line_indexes and index not in self.address_indexes
        )

    def get_offset(self, line: Line) -> float:
        """Return how far `line` is from the middle of the paper: 1 at its edge."""
        paper = self._full_width_line
        return 2 * abs((line.centre - paper.centre).real) / max(paper.width, 1)

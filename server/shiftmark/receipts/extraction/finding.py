from dataclasses import dataclass
from typing import Generic, TypeVar

ValueT = TypeVar("ValueT", covariant=True)


@dataclass(frozen=True)
class Finding(Generic[ValueT]):
    """A field's value, and whether other evidence on the receipt confirms it."""

    value: ValueT
    is_confirmed: bool

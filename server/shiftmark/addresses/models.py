"""Reference data that all organisations share."""

from sqlalchemy import ForeignKey, Index, String, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.core.database import Base


def _create_trigram_index(name: str, column: str, *, using: str, options: str = "") -> Index:
    operator_class = f"{using}_trgm_ops{options}"
    return Index(name, column, postgresql_using=using, postgresql_ops={column: operator_class})


class Town(Base):
    """An entry of the GeoNames gazetteer. A migration fills the table."""

    __tablename__ = "towns"
    __table_args__ = (
        _create_trigram_index("ix_towns_prefix", "search_text", using="gin"),
        _create_trigram_index("ix_towns_similarity", "search_name", using="gist"),
        Index(None, "all_search_names", postgresql_using="gin"),
    )

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    label: Mapped[str]
    country: Mapped[str] = mapped_column(String(2))
    population: Mapped[int]
    lat: Mapped[float]
    lon: Mapped[float]
    search_name: Mapped[str]
    # `search_name` and, for a large city, its names in other languages.
    all_search_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    search_text: Mapped[str]


class Street(Base):
    """Text search runs on streets, which are far fewer than their addresses."""

    __tablename__ = "streets"
    __table_args__ = (
        UniqueConstraint("name", "locality", "postcode"),
        _create_trigram_index("ix_streets_prefix", "search_text", using="gin"),
        _create_trigram_index(
            "ix_streets_similarity", "search_text", using="gist", options="(siglen=64)"
        ),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    locality: Mapped[str]
    # Empty when the extract has none.
    postcode: Mapped[str]
    country: Mapped[str] = mapped_column(String(2))
    lat: Mapped[float]
    lon: Mapped[float]
    search_text: Mapped[str]


class Address(Base):
    __tablename__ = "addresses"

    street_id: Mapped[int] = mapped_column(ForeignKey("streets.id"), primary_key=True)
    # The first digits of `house_number`, so that a search for 12 also finds 12a.
    base_number: Mapped[str] = mapped_column(primary_key=True)
    house_number: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lon: Mapped[float]

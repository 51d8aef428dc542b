"""Adds new messages to each catalogue and drops unused ones: `python -m dev.catalogues`."""

from pathlib import Path

from babel.messages import Catalog
from babel.messages.extract import extract_from_dir
from babel.messages.pofile import read_po, write_po

from shiftmark.core.translation import LOCALES_DIRECTORY

CATALOGUE_PATHS = sorted(LOCALES_DIRECTORY.glob("*.po"))


def extract_messages() -> Catalog:
    template = Catalog()
    for _path, _line_number, message, *_ in extract_from_dir(
        LOCALES_DIRECTORY.parent,
        keywords={"translate": None, "mark_translatable": None},
    ):
        template.add(message)
    return template


def read_catalogue(path: Path) -> Catalog:
    with path.open("rb") as catalogue_file:
        return read_po(catalogue_file)


def update_catalogue(path: Path) -> None:
    catalogue = read_catalogue(path)
    catalogue.update(extract_messages(), no_fuzzy_matching=True, update_creation_date=False)
    with path.open("wb") as catalogue_file:
        write_po(catalogue_file, catalogue, width=100, ignore_obsolete=True)


if __name__ == "__main__":
    for catalogue_path in CATALOGUE_PATHS:
        update_catalogue(catalogue_path)

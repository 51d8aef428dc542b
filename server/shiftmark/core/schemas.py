"""The base class of API schemas, and the bounded input types that features share."""

from datetime import date
from typing import Annotated, ClassVar, TypeVar
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from shiftmark.core.field_messages import FieldError
from shiftmark.core.translation import translate

NO_NUL_PATTERN = r"^[^\x00]*$"
MIN_YEAR = 2000
MAX_YEAR = 2100

DateT = TypeVar("DateT", bound=date)


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class UpdateSchema(Schema):
    """A PATCH body. Null clears a field in `nullable_fields` and leaves any other unchanged."""

    nullable_fields: ClassVar[frozenset[str]] = frozenset()

    def apply_to(self, row: object, *, exclude: set[str] | None = None) -> None:
        for name, value in self.model_dump(exclude_unset=True, exclude=exclude).items():
            if value is not None or name in self.nullable_fields:
                setattr(row, name, value)


def normalise_email(value: str) -> str:
    try:
        address = validate_email(
            value, check_deliverability=False, allow_smtputf8=False, test_environment=True
        )
    except EmailNotValidError:
        raise FieldError(translate("Enter a valid e-mail address.")) from None
    return f"{address.local_part}@{address.ascii_domain}".lower()


def check_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise FieldError(
            translate("Choose a date between {first} and {last}.", first=MIN_YEAR, last=MAX_YEAR)
        )
    return value


# PostgreSQL cannot store NUL. Add a length to use it: Annotated[PlainText, Field(max_length=50)].
PlainText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=NO_NUL_PATTERN)]
ShortText = Annotated[PlainText, Field(min_length=1, max_length=200)]
LongText = Annotated[PlainText, Field(min_length=1, max_length=2000)]
# Blank text becomes None.
OptionalText = Annotated[
    Annotated[PlainText, Field(max_length=2000)] | None, AfterValidator(lambda text: text or None)
]
SearchText = Annotated[PlainText, Field(max_length=200)]
Email = Annotated[
    PlainText,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalise_email),
]
# The bounds keep date arithmetic clear of OverflowError.
BoundedDate = Annotated[date, AfterValidator(check_year)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
OrganisationId = Annotated[UUID, Field(serialization_alias="orgId")]

from babel import Locale
from jinja2 import Environment, PackageLoader

from shiftmark.core.services import Mail
from shiftmark.core.translation import get_language

_templates = Environment(loader=PackageLoader("shiftmark.core"), autoescape=True)


def render_mail(
    *, recipient: str, subject: str, heading: str, instruction: str, highlight: str, footer: str
) -> Mail:
    """Lay out translated text. `highlight` is the value that the recipient types into the app."""
    language = get_language()
    html = _templates.get_template("mail.html").render(
        language=language,
        direction=Locale(language).text_direction,
        subject=subject,
        heading=heading,
        instruction=instruction,
        highlight=highlight,
        footer=footer,
    )
    return Mail(recipient, subject, "\n\n".join([heading, instruction, highlight, footer]), html)

from anyascii import anyascii

from shiftmark.members.models import Role
from shiftmark.members.schemas import Invitee

COLLEAGUE_NAMES = [
    "Tomás Ferreira",
    "Aisha Rahman",
    "Jonas Weber",
    "Lucía Romero",
    "Samir Haddad",
    "Chloé Martin",
    "Mateo Ibáñez",
    "Nadia Petrova",
    "Kwame Mensah",
    "Irene Castillo",
    "Hugo Serrano",
    "Mei Tanaka",
    "Omar Benali",
    "Paula Vidal",
    "Andrei Popescu",
    "Carmen Ortega",
    "Leila Mansour",
    "Diego Fuentes",
    "Sofia Rossi",
]
INVITED_NAMES = ["Marco Silva", "Yasmin Farouk"]


def build_person(name: str, number: int, role: Role = Role.WORKER) -> Invitee:
    email = f"{anyascii(name.split()[0]).lower()}@example.com"
    return Invitee(email=email, name=name, role=role, employee_number=f"{number:04}")


ADMIN = build_person("Elena Navarro", 1, Role.ADMIN)
MANAGER = build_person("Daniel Okafor", 7, Role.MANAGER)
WORKER = build_person("Maya Lindqvist", 42)
TEST_LOGINS = [WORKER, MANAGER, ADMIN]
COLLEAGUES = [build_person(name, number) for number, name in enumerate(COLLEAGUE_NAMES, 101)]
INVITED = [build_person(name, number) for number, name in enumerate(INVITED_NAMES, 131)]

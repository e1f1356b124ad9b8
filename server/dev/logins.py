"""The test logins that the seed creates."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Login:
    phone: str
    name: str
    role: str
    description: str


BUILDER = Login("9000000001", "Patil Builders", "seeker", "Three sites, crews and wages due")
HOMEOWNER = Login("9000000002", "Anita Deshmukh", "seeker", "A homeowner with no site yet")
KARIGAR = Login("9000000011", "Ramesh Kumar", "worker", "A karigar on site today, with history")
HELPER = Login("9000000012", "Meena Devi", "worker", "A helper who is owed wages")
NEW_WORKER = Login("9000000013", "Sanjay Paswan", "worker", "ID still waiting for verification")
AGENT = Login("9000000099", "Asha Kulkarni", "agent", "The agents' console at /admin")

LOGINS = [BUILDER, HOMEOWNER, KARIGAR, HELPER, NEW_WORKER, AGENT]

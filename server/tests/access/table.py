"""The answer of every route to every kind of caller.

A `{placeholder}` is the id of an object that belongs to the worker or to their organisation.
"""

from collections import namedtuple

# The caller got past access control. The route may still refuse the input or the state.
OK = "allowed"

Access = namedtuple("Access", "anonymous non_member worker colleague manager admin other_admin")

PUBLIC = Access(OK, OK, OK, OK, OK, OK, OK)
ANY_USER = Access(401, OK, OK, OK, OK, OK, OK)
ANY_MEMBER = Access(401, 403, OK, OK, OK, OK, OK)
ANY_MANAGER = Access(401, 403, 403, 403, OK, OK, OK)
ANY_ADMIN = Access(401, 403, 403, 403, 403, OK, OK)
OWNING_USER = Access(401, 404, OK, 404, 404, 404, 404)
INVITED_USER = Access(401, OK, 404, 404, 404, 404, 404)
OWNER = Access(401, 403, OK, 404, 404, 404, 404)
OWNER_AND_MANAGERS = Access(401, 403, OK, 404, OK, OK, 404)
OWNER_WRITES = Access(401, 403, OK, 404, 403, 403, 404)
OWN_MANAGERS = Access(401, 403, 403, 403, OK, OK, 404)

Route = namedtuple("Route", "request access body", defaults=[None])

ROUTES = [
    Route("GET /health", PUBLIC),
    Route("GET /.well-known/apple-app-site-association", PUBLIC),
    Route("GET /.well-known/assetlinks.json", PUBLIC),
    Route("GET /auth/methods", PUBLIC),
    Route("POST /auth/code/request", PUBLIC),
    Route("POST /auth/code/verify", PUBLIC),
    Route("POST /auth/passkey/options", PUBLIC),
    Route("POST /auth/passkey/verify", PUBLIC),
    # Account
    Route("POST /auth/sign-out", ANY_USER),
    Route("GET /auth/sessions", ANY_USER),
    Route("DELETE /auth/sessions/{auth_session}", OWNING_USER),
    Route("GET /passkeys", ANY_USER),
    Route("POST /passkeys", ANY_USER),
    Route("POST /passkeys/options", ANY_USER),
    Route("DELETE /passkeys/{passkey}", OWNING_USER),
    Route("GET /me", ANY_USER),
    Route("PATCH /me", ANY_USER),
    Route("DELETE /me", ANY_USER),
    Route("DELETE /me/deletion", ANY_USER),
    Route("GET /me/data", ANY_USER),
    Route("GET /time-zones", ANY_USER),
    Route("GET /countries", ANY_USER),
    Route("GET /currencies", ANY_USER),
    # Organisation and team
    Route("POST /organisations", ANY_USER),
    Route("PATCH /organisation", ANY_ADMIN),
    Route("GET /members", ANY_MANAGER),
    Route("POST /members", ANY_MANAGER),
    Route("GET /members/{member}", OWN_MANAGERS),
    Route("PATCH /members/{member}", OWN_MANAGERS, {}),
    Route("DELETE /members/{invitation}", OWN_MANAGERS),
    Route("POST /invitations/{invitation}/resend", OWN_MANAGERS),
    Route("POST /invitations/{invitation}/accept", INVITED_USER, {"name": "Ana"}),
    Route("GET /team", ANY_MANAGER),
    Route("GET /team/counts", ANY_MANAGER),
    # Sites
    Route("GET /sites", ANY_MANAGER),
    Route("POST /sites", ANY_MANAGER),
    Route("GET /sites/{site}", OWN_MANAGERS),
    Route("PATCH /sites/{site}", OWN_MANAGERS, {}),
    Route("PUT /sites/{site}/members/{member}", OWN_MANAGERS),
    Route("DELETE /sites/{site}/members/{member}", OWN_MANAGERS),
    Route("GET /addresses", ANY_MANAGER),
    Route("GET /network-ip", ANY_MANAGER),
    # Time
    Route("POST /punches", ANY_MEMBER),
    Route("GET /clock", ANY_MEMBER),
    Route("GET /shifts", ANY_MEMBER),
    Route("GET /shifts?memberId={member}", OWNER_AND_MANAGERS),
    Route("GET /shifts/{shift}", OWNER_AND_MANAGERS),
    Route("GET /corrections", ANY_MEMBER),
    Route("GET /corrections?memberId={member}", OWNER_AND_MANAGERS),
    Route("GET /corrections/duration", ANY_MEMBER),
    Route("GET /corrections/{correction}", OWNER_AND_MANAGERS),
    Route(
        "POST /corrections",
        OWNER_AND_MANAGERS,
        {"memberId": "{member}", "shiftId": "{shift}", "void": True, "reason": "Recorded twice"},
    ),
    # Payroll
    Route("PUT /period-lock", ANY_MANAGER),
    Route("GET /period-lock/changes", ANY_MANAGER),
    Route("GET /period-lock/unresolved", ANY_MANAGER),
    Route("GET /exports/{report}", ANY_MANAGER),
    Route("POST /imports/members", ANY_MANAGER),
    Route("POST /imports/sites", ANY_MANAGER),
    # Requests
    Route("GET /offsite", ANY_MEMBER),
    Route("POST /offsite", ANY_MEMBER),
    Route("GET /offsite/{offsite}", OWNER_AND_MANAGERS),
    Route("PATCH /offsite/{offsite}", OWNER_WRITES, {}),
    Route("GET /leave", ANY_MEMBER),
    Route("POST /leave", ANY_MEMBER),
    Route("GET /leave/{leave}", OWNER_AND_MANAGERS),
    Route("PATCH /leave/{leave}", OWNER_WRITES, {}),
    Route("GET /expenses", ANY_MEMBER),
    Route("POST /expenses", ANY_MEMBER),
    Route("GET /expenses/totals", ANY_MEMBER),
    Route("GET /expenses/{expense}", OWNER_AND_MANAGERS),
    Route("PATCH /expenses/{expense}", OWNER_WRITES, {}),
    Route("POST /requests/{leave}/withdrawal", OWNER_WRITES),
    Route("POST /files", ANY_MEMBER),
    Route("GET /files/{file}", OWNER_AND_MANAGERS),
    Route("POST /receipt-readings", ANY_MEMBER),
    Route("GET /receipt-readings/{reading}", OWNER),
    # Approvals
    Route("GET /approvals", ANY_MANAGER),
    Route("GET /approvals/count", ANY_MANAGER),
    Route("GET /approvals/{leave}", OWN_MANAGERS),
    Route("GET /approvals/{punch}", OWN_MANAGERS),
    Route("POST /requests/{leave}/decision", OWN_MANAGERS, {"decision": "approve", "version": 1}),
    Route("POST /requests/{punch}/decision", OWN_MANAGERS, {"decision": "approve", "version": 1}),
    # Notifications and live positions
    Route("GET /notifications", ANY_MEMBER),
    Route("GET /notifications/unread-count", ANY_MEMBER),
    Route("POST /notifications/read", ANY_MEMBER),
    Route("POST /notifications/{notification}/read", OWNER),
    Route("PUT /device-token", ANY_MEMBER),
    Route("PUT /live-position", ANY_MEMBER),
    Route("DELETE /live-position", ANY_MEMBER),
    Route("GET /live-positions", ANY_MANAGER),
]

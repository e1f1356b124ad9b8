"""The console's words for enum values."""

_LABELS = {
    "app": "In the app",
    "ceo": "CEO",
    "half": "Half day",
    "id_approved": "ID approved",
    "id_photo_viewed": "ID photo viewed",
    "id_rejected": "ID rejected",
    "name_mismatch": "Name does not match",
    "seeker": "Builder",
    "unmasked_aadhaar": "Aadhaar is not masked",
    "unreadable": "Photo is unreadable",
    "upi": "UPI",
    "wrong_document": "Not an accepted ID",
}


def get_label(value: str) -> str:
    return _LABELS.get(value) or value.replace("_", " ").capitalize()

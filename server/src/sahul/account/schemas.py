from sahul.core.schemas import Schema


class DeletionPreview(Schema):
    """The money that a deletion would leave unsettled, in paise."""

    receivable_amount: int
    payable_amount: int
    wallet_balance: int

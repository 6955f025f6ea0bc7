"""Ledger entries that a user records directly. The request's id becomes the transaction's id."""

import uuid

from pennyglow.api.idempotency import find_replayed_record
from pennyglow.bank.models import Account, Transaction, TransactionType
from pennyglow.bank.schemas import AdjustmentRequest, GiftRequest, SpendRequest, TransferRequest
from pennyglow.bank.service import record_transaction
from pennyglow.celebrations.models import CelebrationKind
from pennyglow.celebrations.service import create_celebration
from pennyglow.families.models import Child


def find_replayed_transaction(child: Child, transaction_id: uuid.UUID) -> Transaction | None:
    return find_replayed_record(Transaction, transaction_id, lambda row: row.child_id == child.id)


def record_transfer(child: Child, request: TransferRequest) -> Transaction:
    """Record a debit and a credit, and return the credit."""
    if transaction := find_replayed_transaction(child, request.id):
        return transaction
    from_account = Account.EVERYDAY if request.to_account is Account.SAVINGS else Account.SAVINGS
    record_transaction(child, TransactionType.TRANSFER, from_account, -request.amount)
    return record_transaction(
        child,
        TransactionType.TRANSFER,
        request.to_account,
        request.amount,
        transaction_id=request.id,
    )


def record_spend(child: Child, request: SpendRequest) -> Transaction:
    return find_replayed_transaction(child, request.id) or record_transaction(
        child,
        TransactionType.SPEND,
        request.account,
        -request.amount,
        note=request.note,
        transaction_id=request.id,
    )


def record_gift(child: Child, request: GiftRequest) -> Transaction:
    if transaction := find_replayed_transaction(child, request.id):
        return transaction
    # Created first, so that it plays before the celebration of a goal that the gift completes.
    create_celebration(
        child,
        CelebrationKind.GIFT,
        source_id=request.id,
        title=request.sender,
        amount=request.amount,
    )
    return record_transaction(
        child,
        TransactionType.GIFT,
        request.account,
        request.amount,
        note=request.sender,
        transaction_id=request.id,
    )


def record_adjustment(child: Child, request: AdjustmentRequest) -> Transaction:
    return find_replayed_transaction(child, request.id) or record_transaction(
        child,
        TransactionType.ADJUSTMENT,
        request.account,
        request.amount,
        note=request.note,
        transaction_id=request.id,
    )

"""Bounded concurrent writes, and the comparison of those acknowledged with the ledger."""

import threading
from concurrent.futures import ThreadPoolExecutor

from tests.faults.clients import FAMILY_SETTINGS
from tests.faults.processes import wait_until

MAX_ITERATION_COUNT = 100
ITERATION_INTERVAL_SECONDS = 0.5
GIFT_AMOUNT, TRANSFER_AMOUNT, SPEND_AMOUNT = 100, 30, 20


class FamilyTraffic:
    """The writers of one family, which run at once and compete for its locks."""

    def __init__(self, family):
        self._family = family
        self._child_path = f"/children/{family.child_id}"
        self._money_ids, self._completion_ids, self._bonus_ids = [], [], []
        self.writers = [self._write_money, self._write_chore, self._write_bonus_and_settings]

    def _write_money(self):
        parent, child, path = self._family.parent, self._family.child, self._child_path
        gift = {"account": "everyday", "amount": GIFT_AMOUNT, "sender": "Gran"}
        self._money_ids.append(parent.create_record(f"{path}/gifts", **gift))
        child.create_record(f"{path}/transfers", toAccount="savings", amount=TRANSFER_AMOUNT)
        child.create_record(f"{path}/spends", amount=SPEND_AMOUNT, note="Stickers")

    def _write_chore(self):
        self._completion_ids.append(self._family.complete_chore(token_count=1))

    def _write_bonus_and_settings(self):
        parent = self._family.parent
        bonus_id = parent.create_record(f"{self._child_path}/bonuses", tokens=1, note="Kindness")
        self._bonus_ids.append(bonus_id)
        parent.send_request("PUT", "/family", **FAMILY_SETTINGS)

    def verify_ledger(self, cluster):
        child_id, iteration_count = self._family.child_id, len(self._money_ids)
        expected_balances = (
            iteration_count * (GIFT_AMOUNT - TRANSFER_AMOUNT - SPEND_AMOUNT),
            iteration_count * TRANSFER_AMOUNT,
        )
        expected_token_count = len(self._completion_ids) + len(self._bonus_ids)
        ledger_query = """SELECT sum(amount) FILTER (WHERE account = 'everyday'),
            sum(amount) FILTER (WHERE account = 'savings') FROM bank_transaction WHERE child_id = %s
        """
        assert cluster.run_sql(ledger_query, child_id) == [expected_balances]
        child_query = "SELECT everyday, savings, tokens FROM child WHERE id = %s"
        assert cluster.run_sql(child_query, child_id) == [
            (*expected_balances, expected_token_count)
        ]
        for table, expected_ids in (
            ("completion", self._completion_ids),
            ("bonus", self._bonus_ids),
        ):
            rows = cluster.run_sql(f"SELECT id::text FROM {table} WHERE child_id = %s", child_id)
            assert sorted(row[0] for row in rows) == sorted(expected_ids)


class Traffic:
    def __init__(self, family_traffic):
        writers = [writer for traffic in family_traffic for writer in traffic.writers]
        self._stopped = threading.Event()
        self._iteration_counts = [0] * len(writers)
        self._executor = ThreadPoolExecutor(len(writers))
        self._futures = [
            self._executor.submit(self._run_writer, index, writer)
            for index, writer in enumerate(writers)
        ]

    def wait_for_progress(self):
        """Wait until every writer has finished an iteration that it began after this call."""
        target_counts = [count + 2 for count in self._iteration_counts]

        def has_progressed():
            for future in self._futures:
                if future.done():
                    future.result()
            return all(map(int.__ge__, self._iteration_counts, target_counts))

        wait_until(has_progressed, "every writer makes progress")

    def stop(self):
        self._stopped.set()
        self._executor.shutdown()
        for future in self._futures:
            future.result()

    def _run_writer(self, index, writer):
        for _ in range(MAX_ITERATION_COUNT):
            writer()
            self._iteration_counts[index] += 1
            if self._stopped.wait(ITERATION_INTERVAL_SECONDS):
                return

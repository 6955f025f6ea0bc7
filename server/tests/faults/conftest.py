"""`npm run test:faults` leaves out tests/conftest.py: no shared database, and the real clock."""

import tempfile
from pathlib import Path

import pytest

from tests.faults.clients import FamilyClient
from tests.faults.cluster import Cluster
from tests.faults.traffic import FamilyTraffic, Traffic

TRAFFIC_FAMILY_COUNT = 2


@pytest.fixture(scope="session")
def session_cluster():
    with tempfile.TemporaryDirectory(prefix="pennyglow_faults_") as directory:
        cluster = Cluster(Path(directory))
        try:
            cluster.start()
            yield cluster
        finally:
            cluster.stop()


@pytest.fixture
def cluster(session_cluster):
    """The cluster. Its log, without successful requests, is shown if the test fails."""
    processes = [*session_cluster.server_processes, session_cluster.postgres]
    offsets = [len(process.lines) for process in processes]
    yield session_cluster
    session_cluster.smtp.is_stalled = False
    for process, offset in zip(processes, offsets, strict=True):
        print(
            *(line for line in process.lines[offset:] if '"status": 2' not in line), sep="", end=""
        )
    assert session_cluster.postgres.find_lines("deadlock detected") == []


@pytest.fixture
def family(cluster):
    return FamilyClient(cluster.smtp)


@pytest.fixture
def traffic(cluster):
    """Other families write throughout the test, and their ledgers are checked after it."""
    families = [FamilyTraffic(FamilyClient(cluster.smtp)) for _ in range(TRAFFIC_FAMILY_COUNT)]
    traffic = Traffic(families)
    try:
        traffic.wait_for_progress()
        yield traffic
        traffic.wait_for_progress()
    finally:
        traffic.stop()
    for family_traffic in families:
        family_traffic.verify_ledger(cluster)

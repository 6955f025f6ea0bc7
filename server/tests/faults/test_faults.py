"""Each test injects one fault while other families write; see the traffic fixture."""

import resource
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from socket import SHUT_RDWR

import pytest
from websockets import ConnectionClosed

from tests.faults.clients import create_id, receive_event, send_urgent_message
from tests.faults.cluster import API_PORTS, POSTGRES_IMMEDIATE_SHUTDOWN
from tests.faults.processes import wait_until

pytestmark = pytest.mark.usefixtures("traffic")


def count_pushes(cluster, family):
    """The production PushSender logs each push, since no provider is configured."""
    return len(cluster.urgent_worker.find_lines(family.parent_device_id))


def assert_alerts_delivered(cluster, family, alert_count=1):
    job_query = "SELECT 1 FROM outbox_job WHERE child_id = %s"
    wait_until(lambda: not cluster.run_sql(job_query, family.child_id), "the alert's jobs finish")
    assert len(family.parent.send_request("GET", "/alerts")["items"]) == alert_count
    assert len(cluster.smtp.list_messages(family.email, "may need you")) == alert_count
    assert count_pushes(cluster, family) == alert_count


def wait_for_failed_email(cluster, family):
    job_query = "SELECT 1 FROM outbox_job WHERE child_id = %s AND failure_count > 0"
    wait_until(lambda: cluster.run_sql(job_query, family.child_id), "the email fails")


@contextmanager
def limit_file_size(cluster, byte_count):
    process_ids = [process_id for api in cluster.apis for process_id in api.list_child_ids()]
    original_limits = resource.getrlimit(resource.RLIMIT_FSIZE)
    try:
        for process_id in process_ids:
            resource.prlimit(process_id, resource.RLIMIT_FSIZE, (byte_count, original_limits[1]))
        yield
    finally:
        for process_id in process_ids:
            resource.prlimit(process_id, resource.RLIMIT_FSIZE, original_limits)


def test_api_killed_during_payday_pays_once(cluster, family):
    completion_id = family.complete_chore(token_count=50)
    body = family.build_payday_request()
    blocked_query = "SELECT 1 FROM pg_stat_activity WHERE %s = ANY(pg_blocking_pids(pid))"

    with ThreadPoolExecutor() as executor, cluster.connect_to_database() as connection:
        # Payday marks the completion paid last, after it has written the transactions.
        connection.execute("SELECT 1 FROM completion WHERE id = %s FOR UPDATE", [completion_id])
        payday = executor.submit(family.parent.send_request, "POST", "/payday/runs", **body)
        backend_id = connection.info.backend_pid
        wait_until(lambda: cluster.run_sql(blocked_query, backend_id), "Payday is blocked")
        for api in cluster.apis:
            api.kill_children()

    assert payday.result()["id"] == body["id"]
    assert family.get_balances() == (400, 100)


def test_worker_killed_during_alert_delivers_it(cluster, family):
    cluster.smtp.is_stalled = True
    family.create_alert()
    wait_until(lambda: family.email in cluster.smtp.stalled_recipients, "the email is being sent")
    wait_until(lambda: count_pushes(cluster, family), "the push is sent")

    for worker in cluster.mail_workers:
        worker.kill_children()

    wait_until(lambda: cluster.smtp.stalled_recipients.count(family.email) > 1, "the job reruns")
    cluster.smtp.is_stalled = False
    assert_alerts_delivered(cluster, family)


def test_postgres_crash_is_a_retryable_error(cluster, family):
    with cluster.postgres.keep_stopped(POSTGRES_IMMEDIATE_SHUTDOWN):
        response = family.parent.send_attempt("GET", "/home/parent")
        statuses = cluster.get_statuses("/health"), cluster.get_statuses("/ready")

    assert (response.status_code, response.headers["Retry-After"]) == (503, "2")
    assert statuses == ({204}, {503})
    cluster.wait_until_ready()
    family.create_alert()
    assert_alerts_delivered(cluster, family)


def test_alert_created_while_redis_is_down_is_delivered(cluster, family, traffic):
    with family.parent.open_socket(API_PORTS[1]) as socket:
        with cluster.redis.keep_stopped():
            family.create_alert()
            traffic.wait_for_progress()

        with pytest.raises(ConnectionClosed):  # Makes the app reconnect and refetch.
            receive_event(socket, "alert.created")
    assert_alerts_delivered(cluster, family)


def test_jobs_need_no_scheduler_after_redis_restarts(cluster, family):
    with cluster.scheduler.keep_stopped():
        with cluster.redis.keep_stopped():
            assert cluster.get_statuses("/ready") == {503}
        cluster.wait_until_ready()

        family.create_alert()

        assert_alerts_delivered(cluster, family)


def test_requests_are_answered_while_redis_hangs(cluster, family):
    cluster.redis.send_signal(signal.SIGSTOP)
    try:
        family.create_alert()
        body = {"password": "not the password"}
        response = family.parent.send_attempt("POST", "/auth/verify-password", json=body)
    finally:
        cluster.redis.send_signal(signal.SIGCONT)

    assert response.is_client_error
    assert_alerts_delivered(cluster, family)


def test_alert_created_while_smtp_is_down_is_delivered(cluster, family):
    cluster.smtp.stop()
    try:
        family.create_alert()
        wait_for_failed_email(cluster, family)
    finally:
        cluster.smtp.start()

    assert_alerts_delivered(cluster, family)


def test_stalled_smtp_does_not_delay_pushes(cluster, family):
    alert_count = 10  # More than the mail workers can run and prefetch.
    cluster.smtp.is_stalled = True

    for _ in range(alert_count):
        family.create_alert()

    wait_until(lambda: count_pushes(cluster, family) == alert_count, "every push is sent")
    failure_query = "SELECT sum(failure_count) FROM outbox_job WHERE child_id = %s"
    assert cluster.run_sql(failure_query, family.child_id) == [(0,)]  # No email has timed out yet.
    cluster.smtp.is_stalled = False
    assert_alerts_delivered(cluster, family, alert_count)


def test_upload_to_full_directory_can_be_repeated(cluster, family, traffic):
    photo_id = create_id()

    with limit_file_size(cluster, 100):
        response = family.upload_photo(photo_id)
        traffic.wait_for_progress()

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert list(cluster.media_directory.glob(f"*/{photo_id}*")) == []
    assert family.upload_photo(photo_id).status_code == 201


def test_message_resent_after_dropped_sockets_alerts_once(cluster, family):
    message_id = create_id()

    with family.parent.open_socket(API_PORTS[1]) as parent_socket:
        for port in API_PORTS * 2:
            with family.child.open_socket(port) as socket:
                send_urgent_message(socket, message_id)
                socket.socket.shutdown(SHUT_RDWR)
        with family.child.open_socket(API_PORTS[0]) as socket:
            send_urgent_message(socket, message_id)
            receive_event(socket, "compass.reply")

        assert receive_event(parent_socket, "alert.created")["childId"] == family.child_id
    assert_alerts_delivered(cluster, family)

import json
import shutil
from concurrent.futures import ThreadPoolExecutor

import pytest
from websockets import ConnectionClosed

from tests.faults.clients import create_id, receive_event
from tests.faults.cluster import API_PORTS
from tests.faults.processes import wait_until


def test_family_is_served_from_sign_up_to_payday(family):
    family.complete_chore(token_count=50)

    family.parent.send_request("POST", "/payday/runs", **family.build_payday_request())

    assert family.get_balances() == (400, 100)


def test_two_api_processes_pay_once(family):
    family.complete_chore(token_count=50)
    bodies = [family.build_payday_request() for _ in range(6)]

    with ThreadPoolExecutor(len(bodies)) as executor:
        responses = executor.map(
            lambda body: family.parent.send_attempt("POST", "/payday/runs", json=body), bodies
        )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5
    assert family.get_balances() == (400, 100)


def test_request_id_finds_the_log_line(cluster, family):
    request_id = family.parent.send_attempt("GET", "/session").headers["X-Request-Id"]

    [line] = wait_until(
        lambda: [line for api in cluster.apis for line in api.find_lines(request_id)],
        "the request is logged",
    )

    assert json.loads(line)["route"] == "/session"


def test_oversized_frame_closes_the_socket(family):
    with family.child.open_socket(API_PORTS[0]) as socket:
        socket.send(" " * 32_769)

        with pytest.raises(ConnectionClosed, match="1009"):
            receive_event(socket, "pong")


def test_restored_backup_serves_balances_and_photos(cluster, family, tmp_path):
    family.complete_chore(token_count=50)
    family.parent.send_request("POST", "/payday/runs", **family.build_payday_request())
    photo_path = f"/media/{family.upload_photo(create_id()).json()['id']}"
    expected_photo = family.parent.send_attempt("GET", photo_path).raise_for_status().content
    cluster.run_documented_commands("Backup", BACKUP_DIRECTORY=str(tmp_path))
    cluster.stop_server()
    cluster.run_sql("DROP DATABASE pennyglow WITH (FORCE)", database_name="postgres")
    cluster.run_sql("CREATE DATABASE pennyglow", database_name="postgres")
    shutil.rmtree(cluster.media_directory)
    cluster.media_directory.mkdir()

    cluster.run_documented_commands("Restore", BACKUP_DIRECTORY=str(tmp_path))
    cluster.start_server()

    assert family.get_balances() == (400, 100)
    assert family.parent.send_attempt("GET", photo_path).content == expected_photo

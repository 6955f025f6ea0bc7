import subprocess
import sys
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent


def test_server_refuses_to_start_without_its_secrets():
    command = [sys.executable, "-c", "import pennyglow.production"]

    result = subprocess.run(command, cwd=SERVER_DIRECTORY, env={}, capture_output=True, text=True)

    assert result.returncode != 0
    assert "secret_key" in result.stderr

"""Child processes that the tests start, signal and read."""

import contextlib
import os
import signal
import subprocess
import threading
import time

WAIT_TIMEOUT_SECONDS = 60


def wait_until(predicate, description):
    """Return the first truthy result of predicate."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"timeout waiting until {description}"
        time.sleep(0.1)
    return result


class Process:
    """A command in its own process group, whose output is collected across restarts."""

    def __init__(self, command, **options):
        self.lines = []
        self._command = command
        self._options = options
        self._popen = None

    def start(self):
        self._popen = subprocess.Popen(
            self._command,
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
            start_new_session=True,
            **self._options,
        )
        threading.Thread(target=self.lines.extend, args=[self._popen.stdout], daemon=True).start()

    def send_signal(self, signal_number):
        os.killpg(self._popen.pid, signal_number)

    def stop(self, signal_number=signal.SIGKILL):
        if self._popen and self._popen.returncode is None:
            with contextlib.suppress(ProcessLookupError):
                self.send_signal(signal_number)
            self._popen.wait(WAIT_TIMEOUT_SECONDS)

    @contextlib.contextmanager
    def keep_stopped(self, signal_number=signal.SIGKILL):
        self.stop(signal_number)
        try:
            yield
        finally:
            self.start()

    def list_child_ids(self):
        command = ["pgrep", "--parent", str(self._popen.pid)]
        return [int(line) for line in subprocess.check_output(command).split()]

    def kill_children(self):
        for process_id in self.list_child_ids():
            os.kill(process_id, signal.SIGKILL)

    def find_lines(self, text):
        return [line for line in self.lines if text in line]

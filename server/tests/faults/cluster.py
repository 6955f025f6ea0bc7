"""The production processes, run as docs/deployment.md says, with their own dependencies."""

import os
import re
import secrets
import shutil
import signal
import subprocess
import sys
from pathlib import Path

import httpx
import psycopg

from tests.faults import smtp_server
from tests.faults.processes import Process, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
DEPLOYMENT_PAGE = (SERVER_DIRECTORY.parent / "docs/deployment.md").read_text()
FIRST_PORT = int(os.environ.get("FAULT_TEST_PORT", 18200))
POSTGRES_PORT, REDIS_PORT, SMTP_PORT, *API_PORTS = range(FIRST_PORT, FIRST_PORT + 5)
POSTGRES_URL = f"postgresql://pennyglow@127.0.0.1:{POSTGRES_PORT}"
POSTGRES_IMMEDIATE_SHUTDOWN = signal.SIGQUIT  # The next start performs crash recovery.


def read_code_block(heading):
    """Return the first code block under heading in the deployment page."""
    pattern = rf"^## {heading}\n.*?^```\w+\n(.*?)^```"
    return re.search(pattern, DEPLOYMENT_PAGE, re.DOTALL | re.MULTILINE)[1]


class Cluster:
    def __init__(self, directory):
        self.directory = directory
        self.media_directory = directory / "media"
        self.media_directory.mkdir()
        for name in ("pennyglow", "migrations"):
            shutil.copytree(SERVER_DIRECTORY / name, directory / name)
        shutil.copy(SERVER_DIRECTORY / "gunicorn.conf.py", directory)

        postgres_programs = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        self._path = f"{Path(sys.executable).parent}:{postgres_programs}:{os.environ['PATH']}"
        self.postgres = self._create_postgres()
        self.redis = Process(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(REDIS_PORT), "--save", ""],
            cwd=directory,
        )
        certificate_path = smtp_server.create_certificate(directory / "smtp.pem")
        self.smtp = smtp_server.SmtpServer(SMTP_PORT, certificate_path)
        self._environment = self._create_environment(certificate_path)

        self.apis = [self._create_process("api", PORT=str(port)) for port in API_PORTS]
        self.mail_workers = [self._create_process("mail-worker") for _ in range(2)]
        self.urgent_worker = self._create_process("urgent-worker")
        self.scheduler = self._create_process("scheduler")
        self.workers = [*self.mail_workers, self.urgent_worker, self._create_process("bulk-worker")]
        self.server_processes = [*self.apis, *self.workers, self.scheduler]

    def start(self):
        for dependency in (self.postgres, self.redis, self.smtp):
            dependency.start()
        wait_until(lambda: self.postgres.find_lines("ready to accept"), "PostgreSQL starts")
        self.run_sql("CREATE DATABASE pennyglow", database_name="postgres")
        self.start_server()

    def start_server(self):
        self.run_documented_commands("Migrations")
        for process in self.server_processes:
            process.start()
        self.wait_until_ready()

    def stop_server(self):
        for process in self.server_processes:
            process.stop()

    def stop(self):
        self.stop_server()
        self.smtp.stop()
        self.redis.stop()
        self.postgres.stop(POSTGRES_IMMEDIATE_SHUTDOWN)

    def wait_until_ready(self):
        wait_until(lambda: self.get_statuses("/ready") == {204}, "every API process is ready")

    def get_statuses(self, path):
        """Return the statuses with which the API processes answer path."""
        try:
            urls = [f"http://127.0.0.1:{port}{path}" for port in API_PORTS]
            return {httpx.get(url, trust_env=False).status_code for url in urls}
        except httpx.TransportError:
            return set()

    def connect_to_database(self, database_name="pennyglow", **options):
        return psycopg.connect(f"{POSTGRES_URL}/{database_name}", **options)

    def run_sql(self, statement, *parameters, database_name="pennyglow"):
        with self.connect_to_database(database_name, autocommit=True) as connection:
            cursor = connection.execute(statement, parameters)
            return cursor.fetchall() if cursor.description else None

    def run_documented_commands(self, heading, **variables):
        command = ["sh", "-ec", read_code_block(heading)]
        subprocess.run(command, cwd=self.directory, env=self._environment | variables, check=True)

    def _create_postgres(self):
        data_directory = self.directory / "postgres"
        data_directory.mkdir()
        options = {"cwd": data_directory, "env": {"PATH": self._path}}
        if os.geteuid() == 0:  # PostgreSQL refuses to run as root.
            self.directory.chmod(0o711)
            shutil.chown(data_directory, "postgres")
            options["user"] = "postgres"
        command = "initdb -D . --username pennyglow --auth trust --encoding UTF8 --no-sync"
        subprocess.run(command.split(), check=True, stdout=subprocess.DEVNULL, **options)
        command = f"postgres -D . -h 127.0.0.1 -p {POSTGRES_PORT} -c unix_socket_directories="
        return Process(command.split(), **options)

    def _create_environment(self, certificate_path):
        values = {
            "DATABASE_URL": f"{POSTGRES_URL}/pennyglow",
            "REDIS_URL": f"redis://127.0.0.1:{REDIS_PORT}",
            "SECRET_KEY": secrets.token_hex(32),
            "MEDIA_DIRECTORY": str(self.media_directory),
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(SMTP_PORT),
            "MAIL_USERNAME": smtp_server.USERNAME,
            "MAIL_PASSWORD": smtp_server.PASSWORD,
            "MAIL_SENDER": "Pennyglow <hello@example.com>",
        }
        documented_names = re.findall(r"^(\w+)=", read_code_block("Settings"), re.MULTILINE)
        settings = {name: values[name] for name in documented_names}
        return settings | {"PATH": self._path, "SSL_CERT_FILE": str(certificate_path)}

    def _create_process(self, name, **variables):
        commands = dict(line.split(": ") for line in read_code_block("Processes").splitlines())
        command = ["sh", "-c", f"exec {commands[name]}"]
        return Process(command, cwd=self.directory, env=self._environment | variables)

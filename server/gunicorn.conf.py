"""gunicorn reads this file from the working directory. WEB_CONCURRENCY sets the process count."""

worker_class = "gevent"
worker_connections = 5000
keepalive = 75
graceful_timeout = 5
control_socket_disable = True

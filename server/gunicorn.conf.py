"""gunicorn reads this file from the working directory. WEB_CONCURRENCY sets the process count."""

import gc

worker_class = "gevent"
worker_connections = 5000
keepalive = 75
graceful_timeout = 5
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    """Spare the garbage collector the loaded app, and the objects of requests in progress."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(5000)

from kombu.transport.sqlalchemy import Transport
from sqlalchemy.exc import SQLAlchemyError


class ReconnectingTransport(Transport):
    """The PostgreSQL broker, on which the worker reconnects after any database error.

    The base class reconnects only after `OperationalError`, and any other error ends the worker.
    A connection cut during a poll raises `PendingRollbackError`. At the first start, the worker
    and beat both create the broker's tables and queue, and the second one gets `IntegrityError`.
    """

    connection_errors: tuple[type, ...] = (SQLAlchemyError,)

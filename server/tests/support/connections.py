from sqlalchemy import text

from tests.support.processes import wait_until

_BLOCKED_BACKENDS_QUERY = text(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database()"
    " AND wait_event_type = 'Lock' AND starts_with(query, :query_prefix)"
)


async def wait_for_blocked_query(session, query_prefix):
    """Return the PID of the backend whose query starts with `query_prefix` and awaits a lock."""

    async def find_backend_pid():
        # A transaction otherwise keeps its first reading of pg_stat_activity.
        await session.execute(text("SELECT pg_stat_clear_snapshot()"))
        return await session.scalar(_BLOCKED_BACKENDS_QUERY, {"query_prefix": query_prefix})

    return await wait_until(find_backend_pid)


async def terminate_other_connections(session):
    """Cut the database's other client connections, and return their count."""
    result = await session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            " AND backend_type = 'client backend'"
        )
    )
    return len(result.all())

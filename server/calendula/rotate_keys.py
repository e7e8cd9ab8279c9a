"""Re-encrypts every encrypted column under the first key: `python -m calendula.rotate_keys`."""

import asyncio

from cryptography.fernet import InvalidToken
from sqlalchemy import Column, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncEngine

from calendula.config import Settings, load_production_settings
from calendula.database import create_database_engine
from calendula.encryption import EncryptedText
from calendula.models import load_metadata

BATCH_SIZE = 500


def list_encrypted_columns() -> list[Column[str]]:
    return [
        column
        for table in load_metadata().sorted_tables
        for column in table.columns
        if isinstance(column.type, EncryptedText)
    ]


async def reencrypt_column(engine: AsyncEngine, column: Column[str]) -> int:
    """Rewrite each value in short transactions, whose row locks keep concurrent edits safe."""
    id_column = column.table.c.id
    first_batch_query = (
        select(id_column.label("row_id"), column.label("plaintext"))
        .where(column.is_not(None))
        .order_by(id_column)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True)
    )
    statement = (
        update(column.table)
        .where(id_column == bindparam("row_id"))
        .values({column: bindparam("plaintext")})
    )
    batch_query = first_batch_query
    row_count = 0
    while True:
        async with engine.begin() as connection:
            rows = (await connection.execute(batch_query)).all()
            if not rows:
                return row_count
            await connection.execute(statement, [row._asdict() for row in rows])
        row_count += len(rows)
        batch_query = first_batch_query.where(id_column > rows[-1].row_id)


async def rotate_keys(settings: Settings) -> None:
    engine = create_database_engine(settings)
    try:
        for column in list_encrypted_columns():
            print(f"{column}: {await reencrypt_column(engine, column)} values re-encrypted")
    finally:
        await engine.dispose()


if __name__ == "__main__":
    try:
        asyncio.run(rotate_keys(load_production_settings()))
    except InvalidToken:
        raise SystemExit(
            "A stored value matches no key in ENCRYPTION_KEYS. Append its key and run this again."
        ) from None

from collections.abc import Iterator

import click
from flask.cli import AppGroup

from fanfold.operations.key_rotation import (
    RotationResult,
    get_encrypted_columns,
    rotate_column,
    rotate_invoice_files,
)

commands = AppGroup("encryption", help="Manage the encryption of personal data.")


@commands.command("rotate")
@click.option("--batch-size", type=click.IntRange(1, 100_000), default=200, show_default=True)
def rotate_key(batch_size: int) -> None:
    """Re-encrypt every encrypted column and invoice file with the first of ENCRYPTION_KEYS.

    First put the new key before the old one in ENCRYPTION_KEYS and restart every process. After
    this command succeeds, only older backups need the old key. It is safe to interrupt and repeat.
    """
    undecryptable_count = 0
    for name, result in _rotate_all_values(batch_size):
        undecryptable_count += result.undecryptable_count
        click.echo(
            f"{name}: {result.rotated_count} rotated, {result.undecryptable_count} undecryptable"
        )
    if undecryptable_count:
        raise click.ClickException(
            f"no key in ENCRYPTION_KEYS decrypts {undecryptable_count} of the values; "
            "add the missing key and run this command again"
        )


def _rotate_all_values(batch_size: int) -> Iterator[tuple[str, RotationResult]]:
    for column in get_encrypted_columns():
        yield str(column), rotate_column(column, batch_size)
    yield "invoice files", rotate_invoice_files(batch_size)

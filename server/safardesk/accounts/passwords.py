from functools import cache
from secrets import token_hex

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from safardesk.core.concurrency import run_in_native_thread

# OWASP's Argon2id parameters. The library's default takes 64 MiB per concurrent sign-in.
hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


def hash_password(password: str) -> str:
    return run_in_native_thread(hasher.hash, password)


@cache
def _get_dummy_hash() -> str:
    return hash_password(token_hex())


def is_password_correct(password_hash: str | None, password: str) -> bool:
    """Take as long without a hash as with one, so that timing does not reveal an account."""
    try:
        return run_in_native_thread(hasher.verify, password_hash or _get_dummy_hash(), password)
    except VerifyMismatchError:
        return False

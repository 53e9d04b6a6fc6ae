from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import Any, TypeVar

from flask import current_app
from gevent import get_hub

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")


def map_concurrently(function: Callable[[ItemT], ResultT], items: Sequence[ItemT]) -> list[ResultT]:
    """Call `function` on all items at once, each in its own app context and database session."""
    contexts = [current_app.app_context() for _ in items]

    def call_in_context(index: int) -> ResultT:
        with contexts[index]:
            return function(items[index])

    if len(items) <= 1:
        return [call_in_context(index) for index in range(len(items))]
    with ThreadPoolExecutor(max_workers=len(items)) as executor:
        return list(executor.map(call_in_context, range(len(items))))


def run_in_native_thread(function: Callable[..., ResultT], *arguments: Any) -> ResultT:
    """Run CPU-bound `function` without stalling the other requests of a gevent worker."""
    outcomes: list[ResultT] = []
    errors: list[Exception] = []

    def record_outcome() -> None:
        try:
            outcomes.append(function(*arguments))
        except Exception as error:  # gevent would print it as a crash before raising it.
            errors.append(error)

    get_hub().threadpool.apply(record_outcome)
    if errors:
        raise errors[0]
    return outcomes[0]

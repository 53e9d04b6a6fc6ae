from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from flask import current_app

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")


def map_concurrently(function: Callable[[ItemT], ResultT], items: Sequence[ItemT]) -> list[ResultT]:
    """Call `function` on all items at once, each in its own app context and database session."""
    contexts = [current_app.app_context() for _ in items]

    def call_in_context(index: int) -> ResultT:
        with contexts[index]:
            return function(items[index])

    with ThreadPoolExecutor(max_workers=len(items) or 1) as executor:
        return list(executor.map(call_in_context, range(len(items))))

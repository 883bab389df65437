import heapq
from collections.abc import Iterable, Iterator
from datetime import timedelta

import time_machine

from fanfold.core.clock import get_current_time
from fanfold.core.database import create_session
from fanfold.core.outbox import process_outbox

# A generator that yields, before each of its steps, how many days ago that step happens.
Scenario = Iterator[float]


def run_scenarios(scenarios: Iterable[Scenario]) -> None:
    """Run the steps of all scenarios in chronological order, except those in the future."""
    now = get_current_time()
    queue = [(-next(scenario), index, scenario) for index, scenario in enumerate(scenarios)]
    heapq.heapify(queue)
    while queue and queue[0][0] <= 0:
        offset_days, index, scenario = heapq.heappop(queue)
        with time_machine.travel(now + timedelta(days=offset_days)), create_session() as session:
            next_age_days = next(scenario, None)
            process_outbox(session)
        if next_age_days is not None:
            heapq.heappush(queue, (-next_age_days, index, scenario))

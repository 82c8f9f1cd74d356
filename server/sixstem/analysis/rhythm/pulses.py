"""Viterbi decoding of a nearly periodic sequence: beats among frames, downbeats among beats."""

import numpy as np

from sixstem.analysis.signals import FloatArray, IndexArray

_RUN_START = -1


def decode_pulses(
    rewards: FloatArray, intervals: IndexArray, change_costs: FloatArray, run_cost: float
) -> IndexArray:
    """Return the indices into rewards that maximize the sum of their rewards minus the costs.

    The pulses form runs, each of which costs run_cost. Within a run, the distance between two
    pulses is one of the ascending intervals, and following intervals[j] with intervals[i] costs
    change_costs[i, j]. The result is empty if no run earns its cost.
    """
    # scores[t, i] is the best total with the last pulse at t, intervals[i] after the one before.
    # best_totals[t] is the best total with no pulse after t. The padding serves negative indices.
    padded_length = len(rewards) + intervals[-1]
    scores = np.full((padded_length, len(intervals)), -np.inf, dtype=np.float32)
    best_totals = np.zeros(padded_length, dtype=np.float32)
    previous_states = np.zeros(scores.shape, dtype=np.int8)
    states = np.arange(len(intervals))

    for index, reward in enumerate(rewards):
        candidates = scores[index - intervals] - change_costs
        best_states = candidates.argmax(axis=1)
        continued_scores = candidates[states, best_states]
        new_run_score = best_totals[index - intervals[0]] - run_cost
        previous_states[index] = np.where(continued_scores > new_run_score, best_states, _RUN_START)
        scores[index] = reward + np.maximum(continued_scores, new_run_score)
        best_totals[index] = max(best_totals[index - 1], scores[index].max())

    pulses = []
    index = len(rewards) - 1
    while best_totals[index] > 0:
        index = int(best_totals[: index + 1].argmax())
        state = scores[index].argmax()
        pulses.append(index)
        while previous_states[index, state] != _RUN_START:
            index, state = index - intervals[state], previous_states[index, state]
            pulses.append(index)
        index -= intervals[0]
    return np.array(pulses[::-1], dtype=np.intp)

"""A learning-rate schedule over wall time, so that a run ends on time on any hardware."""

WARMUP_FRACTION = 0.02
DECAY_FRACTION = 0.6
MINIMUM_FACTOR = 0.02


def get_learning_rate_factor(progress: float) -> float:
    """Return the warm-up, plateau and linear decay factor at `progress` in [0, 1]."""
    factor = min(progress / WARMUP_FRACTION, 1.0, (1 - progress) / DECAY_FRACTION)
    return max(factor, MINIMUM_FACTOR)

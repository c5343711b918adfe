"""Source separation: the base six-stem model and the detail models."""

"""Locations in the repository."""

from pathlib import Path

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
MODELS_DIRECTORY = REPOSITORY_DIRECTORY / "models"
CHECKPOINTS_DIRECTORY = REPOSITORY_DIRECTORY / "training" / "checkpoints"

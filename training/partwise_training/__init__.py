"""Training, export and evaluation of Partwise's on-device models."""

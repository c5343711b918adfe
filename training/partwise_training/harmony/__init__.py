"""The beat, chord and key model: data, network, training, export and evaluation."""

"""Class indices of the model's outputs. `src/music/analysis/vocabulary.ts` mirrors them.

chord = 12 * quality + root, bass = pitch class, key = 12 * is_minor + tonic. Pitch class 0 is C.
"""

QUALITY_INTERVALS = {
    "maj": (0, 4, 7),
    "min": (0, 3, 7),
    "dim": (0, 3, 6),
    "aug": (0, 4, 8),
    "7": (0, 4, 7, 10),
    "maj7": (0, 4, 7, 11),
    "min7": (0, 3, 7, 10),
    "sus2": (0, 2, 7),
    "sus4": (0, 5, 7),
}
QUALITIES = tuple(QUALITY_INTERVALS)
PITCH_NAMES = ("C", "Db", "D", "Eb", "E", "F", "F#", "G", "Ab", "A", "Bb", "B")

NO_CHORD = 12 * len(QUALITIES)
NO_BASS = 12
KEY_COUNT = 24
UNLABELLED = -1


def encode_chord(root: int, quality: str) -> int:
    return 12 * QUALITIES.index(quality) + root % 12


def encode_key(tonic: int, is_minor: bool) -> int:
    return 12 * is_minor + tonic % 12

"""Opus encoding. libsndfile cannot lower the encoder's complexity, which dominates render time."""

from pathlib import Path

import av

from partwise_training.audio import SAMPLE_RATE, Samples

OPUS_SAMPLE_RATE = 48_000
BIT_RATES = {"mono": 36_000, "stereo": 52_000}


def write_opus(path: Path, audio: Samples) -> None:
    """Write mono [frame_count] or stereo [frame_count, 2] `audio`."""
    layout = "mono" if audio.ndim == 1 else "stereo"
    frame = av.AudioFrame.from_ndarray(audio.reshape(1, -1), format="flt", layout=layout)
    frame.sample_rate = SAMPLE_RATE
    options = {"application": "lowdelay", "compression_level": "4", "b": str(BIT_RATES[layout])}
    path.parent.mkdir(parents=True, exist_ok=True)
    with av.open(path, "w") as container:
        stream = container.add_stream("libopus", OPUS_SAMPLE_RATE, options, layout=layout)
        container.mux([*stream.encode(frame), *stream.encode(None)])

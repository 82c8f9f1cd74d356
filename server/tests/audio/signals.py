"""Synthesized signals of shape (channel, frame), and files that contain them."""

import av
import numpy as np
import soundfile

SAMPLE_RATE = 44_100
CODEC_BY_SUFFIX = {".mp3": "libmp3lame", ".m4a": "aac", ".wav": "pcm_f32le", ".aiff": "pcm_s16be"}


def create_tone(seconds=1.0, sample_rate=SAMPLE_RATE, channel_gains=(0.5, 0.25), frequency=440):
    times = np.arange(round(seconds * sample_rate)) / sample_rate
    return np.outer(channel_gains, np.cos(2 * np.pi * frequency * times)).astype(np.float32)


def create_noise(seconds=1.0, sample_rate=SAMPLE_RATE):
    shape = (2, round(seconds * sample_rate))
    return np.random.default_rng(0).uniform(-0.3, 0.3, shape).astype(np.float32)


def write_audio(path, samples, sample_rate=SAMPLE_RATE, codec=None, **container_options):
    """Encode samples in the container that the suffix of path names."""
    layout = {1: "mono", 2: "stereo", 6: "5.1"}[len(samples)]
    frame = av.AudioFrame.from_ndarray(samples, "fltp", layout)
    frame.sample_rate = sample_rate
    frame.pts = 0
    with av.open(path, "w", container_options=container_options) as container:
        codec = codec or CODEC_BY_SUFFIX[path.suffix]
        stream = container.add_stream(codec, sample_rate, layout=layout)
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return path


def read_audio(path):
    return soundfile.read(path, dtype="float32")[0].T

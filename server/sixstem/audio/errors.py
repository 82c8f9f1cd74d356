"""Reasons for which a source file is rejected."""


class AudioError(Exception):
    """Base class of the errors that the content of a source file causes."""


class UnsupportedFormatError(AudioError):
    """The container is not MP3, WAV, M4A or AIFF, or its codec has no decoder."""


class CorruptFileError(AudioError):
    """The container is supported but holds no decodable audio."""


class DurationExceededError(AudioError):
    """The audio is longer than the duration limit."""

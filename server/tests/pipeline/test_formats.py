"""Every file in the formats directory of AUDIO_DIRECTORY, through the pipeline with fake models."""

import csv

import pytest

from sixstem.audio.decoding import decode_audio
from sixstem.audio.probing import probe_audio
from tests.audio.signals import read_audio
from tests.separation.stem_files import assert_stems_sum_to_mix, read_stems

# Decoders differ in how much encoder delay and padding they count.
DURATION_TOLERANCE_MS = 200


@pytest.fixture
def expected_duration_by_path(audio_directory):
    directory = audio_directory / "formats"
    with (directory / "manifest.tsv").open() as manifest:
        rows = csv.DictReader(manifest, delimiter="\t")
        return {
            directory / row["file"]: pytest.approx(
                1000 * float(row["duration_s"]), abs=DURATION_TOLERANCE_MS
            )
            for row in rows
        }


def test_every_file_is_accepted_by_probing(expected_duration_by_path):
    durations = {path: probe_audio(path).duration_ms for path in expected_duration_by_path}

    assert durations == expected_duration_by_path


def test_every_file_is_decoded_whole(expected_duration_by_path, tmp_path):
    durations = {
        path: decode_audio(path, tmp_path / "mix.wav").duration_ms
        for path in expected_duration_by_path
    }

    assert durations == expected_duration_by_path


def test_stems_of_every_file_sum_to_decoded_source(
    pipeline, expected_duration_by_path, tmp_path, result_directory, subtests
):
    for path in expected_duration_by_path:
        with subtests.test(path.name):
            pipeline.process_song(path, result_directory, lambda *_: None)

            mix = read_audio(decode_audio(path, tmp_path / "mix.wav").path)
            assert_stems_sum_to_mix(read_stems(result_directory), mix)

import torch
from numpy.testing import assert_allclose

from sixstem.separation.network import SEGMENT_SECONDS, load_model, load_network
from sixstem.separation.runtime import configure_process
from sixstem.stems import StemKind
from tests.audio.signals import create_noise, create_tone


def test_tuned_network_matches_unmodified_model(model_directory):
    configure_process()
    segment = create_tone(SEGMENT_SECONDS) + create_noise(SEGMENT_SECONDS)
    model = load_model(model_directory)
    with torch.inference_mode():
        sources = model(torch.from_numpy(segment).unsqueeze(0))[0].numpy()

    stems = load_network(model_directory)(segment)

    assert_allclose(stems, [sources[model.sources.index(kind)] for kind in StemKind], atol=1e-3)

import {
  getAnalysisPath,
  getSpectrogramPath,
  getStemPath,
  getWaveformsPath,
} from '../../model/songPaths';
import { loadStore } from '../../store/loadStore';
import { PERSISTED_SLICES } from '../../store/rootReducer';
import { createFakeServices } from '../fakes/createFakeServices';
import { EXPECTED_STATE } from '../fixtures/expectedState';
import storedStateV1 from '../fixtures/storedStateV1.json';

describe('data stored by a released version', () => {
  it.each([[1, storedStateV1]])(
    'loads the whole state of version %i',
    async (_version, items) => {
      const services = createFakeServices();
      for (const [key, value] of Object.entries(items)) {
        await services.stateStorage.setItem(key, value);
      }

      const state = (await loadStore(services)).getState();

      expect(
        Object.fromEntries(PERSISTED_SLICES.map(name => [name, state[name]])),
      ).toEqual(EXPECTED_STATE);
    },
  );

  it('finds the result files where version 1 stored them', () => {
    expect([
      getStemPath('id', 'vocals'),
      getAnalysisPath('id'),
      getWaveformsPath('id'),
      getSpectrogramPath('id'),
    ]).toEqual([
      'songs/id/results/vocals.wav',
      'songs/id/results/analysis.json',
      'songs/id/results/waveforms.json',
      'songs/id/results/spectrogram.png',
    ]);
  });
});

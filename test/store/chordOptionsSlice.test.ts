import { applyCorrections } from '../../model/chords/corrections';
import {
  chordOptionsChanged,
  chordsCorrected,
  selectChordOptions,
} from '../../store/chordOptionsSlice';
import { loadStore } from '../../store/loadStore';
import { flushState } from '../../store/persistence';
import { settingsChanged } from '../../store/settingsSlice';
import { songRemoved } from '../../store/songs/songsSlice';
import { createFakeServices } from '../fakes/createFakeServices';
import { createChordEvents } from '../support/chordFixtures';

const songId = 'song-1';
const detections = createChordEvents('C');

async function createStoreWithOptions(services = createFakeServices()) {
  const store = await loadStore(services);
  store.dispatch(
    chordOptionsChanged({
      songId,
      changes: { capoFret: 3, instrument: 'piano' },
    }),
  );
  store.dispatch(chordsCorrected({ songId, detections, symbol: 'Am' }));
  return store;
}

describe('chordOptionsSlice', () => {
  it('restores the capo and the corrections after a restart', async () => {
    const services = createFakeServices();
    await (await createStoreWithOptions(services)).dispatch(flushState());

    const store = await loadStore(services);

    const options = selectChordOptions(store.getState(), songId);
    expect(options.capoFret).toBe(3);
    expect(applyCorrections(detections, options.corrections)[0].symbol).toBe(
      'Am',
    );
  });

  it('leaves other songs at their defaults', async () => {
    const store = await createStoreWithOptions();

    const options = selectChordOptions(store.getState(), 'song-2');

    expect(options.capoFret).toBe(0);
    expect(options.corrections).toEqual({});
  });

  it('deletes the options of a removed song', async () => {
    const store = await createStoreWithOptions();

    store.dispatch(songRemoved(songId));

    expect(store.getState().chordOptions).toEqual({});
  });

  it("clears a song's instrument when the default instrument changes", async () => {
    const store = await createStoreWithOptions();

    store.dispatch(settingsChanged({ defaultInstrument: 'guitar' }));

    expect(selectChordOptions(store.getState(), songId).instrument).toBeNull();
  });
});

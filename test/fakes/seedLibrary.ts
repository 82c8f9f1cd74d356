import type { SongAnalysis } from '../../model/analysis';
import type { ChordOptions } from '../../model/chords/options';
import type { MixState } from '../../model/mix';
import type { Settings } from '../../model/settings';
import type { Song } from '../../model/song';
import {
  getAnalysisPath,
  getSourcePath,
  getSpectrogramPath,
  getStemPath,
  getWaveformsPath,
} from '../../model/songPaths';
import { INITIAL_ATTEMPT_STATE } from '../../model/songTransitions';
import { STEM_KINDS, type StemKind } from '../../model/stem';
import type { FileStore } from '../../services/FileStore';
import type { Services } from '../../services/Services';
import { chordOptionsChanged } from '../../store/chordOptionsSlice';
import { loadStore } from '../../store/loadStore';
import { mixChanged } from '../../store/mixesSlice';
import { flushState } from '../../store/persistence';
import { settingsChanged } from '../../store/settingsSlice';
import { songAdded } from '../../store/songs/songsSlice';
import { createSampleSong } from './sampleSong/createSampleSong';
import { SAMPLE_BPM, SAMPLE_KEY } from './sampleSong/score';

/** A song to store. Omitted fields describe a ready, one-minute sample song. */
export interface SongSeed {
  song?: Partial<Song>;
  mix?: Partial<MixState>;
  chordOptions?: Partial<ChordOptions>;
  analysis?: Partial<SongAnalysis>;
  silentStems?: StemKind[];
  /** false stores the library entry only. */
  hasFiles?: boolean;
}

export interface LibrarySeed {
  songs?: SongSeed[];
  settings?: Partial<Settings>;
  sampleRate?: number;
}

export function createSong(
  overrides: Partial<Song> = {},
  sampleRate = 44_100,
): Song {
  const { id = 'song-1', status = 'ready' } = overrides;
  const isReady = status === 'ready';
  return {
    ...INITIAL_ATTEMPT_STATE,
    id,
    status,
    title: 'Harbour Lights',
    sourceFileName: 'Harbour Lights.wav',
    sourceFormat: 'wav',
    durationMs: 60_000,
    sizeBytes: 9_800_000,
    localSourceUri: getSourcePath(id, overrides.sourceFormat ?? 'wav'),
    attemptId: `attempt-${id}`,
    progress: isReady ? 100 : 0,
    createdAt: new Date().toISOString(),
    bpm: isReady ? SAMPLE_BPM : null,
    beatOffsetMs: isReady ? 0 : null,
    key: isReady ? SAMPLE_KEY : null,
    stems: (isReady ? STEM_KINDS : []).map(kind => ({
      kind,
      localUri: getStemPath(id, kind),
      remoteKey: `${kind}.wav`,
      sampleRate,
      downloaded: true,
    })),
    stemLevels: isReady
      ? {
          vocals: 0.9,
          drums: 0.5,
          bass: 1,
          guitar: 0.7,
          piano: 0.6,
          other: 0.4,
        }
      : null,
    ...overrides,
  };
}

async function writeSongFiles(
  files: FileStore,
  song: Song,
  seed: SongSeed,
  sampleRate: number,
): Promise<void> {
  const sample = createSampleSong(
    song.durationMs,
    sampleRate,
    seed.silentStems,
  );
  await files.writeBytes(song.localSourceUri, sample.stems.piano);
  if (song.status !== 'ready') {
    return;
  }
  await Promise.all([
    ...STEM_KINDS.map(kind =>
      files.writeBytes(getStemPath(song.id, kind), sample.stems[kind]),
    ),
    files.writeText(
      getAnalysisPath(song.id),
      JSON.stringify({ ...sample.analysis, ...seed.analysis }),
    ),
    files.writeText(
      getWaveformsPath(song.id),
      JSON.stringify(sample.waveforms),
    ),
    files.writeBytes(getSpectrogramPath(song.id), sample.spectrogram),
  ]);
}

/** Stores songs and settings as an earlier run of the app would have. Song IDs default to song-1, song-2, ... */
export async function seedLibrary(
  services: Services,
  { songs = [], settings = {}, sampleRate = 44_100 }: LibrarySeed,
): Promise<void> {
  const store = await loadStore(services);
  store.dispatch(settingsChanged(settings));
  for (const [index, seed] of songs.entries()) {
    const song = createSong(
      { id: `song-${index + 1}`, ...seed.song },
      sampleRate,
    );
    if (seed.hasFiles ?? true) {
      await writeSongFiles(services.documentFiles, song, seed, sampleRate);
    }
    store.dispatch(songAdded(song));
    store.dispatch(mixChanged({ songId: song.id, changes: seed.mix ?? {} }));
    store.dispatch(
      chordOptionsChanged({
        songId: song.id,
        changes: seed.chordOptions ?? {},
      }),
    );
  }
  await store.dispatch(flushState());
}

import { formatSongDetails, searchSongs, sortSongs } from '../../model/library';
import { createSong } from '../fakes/seedLibrary';

const SONGS = [
  createSong({
    title: 'Take 10',
    createdAt: '2020-03-01T12:00',
    durationMs: 1000,
    bpm: null,
  }),
  createSong({
    title: 'Café Azul',
    createdAt: '2020-03-03T12:00',
    durationMs: 3000,
    bpm: 120,
  }),
  createSong({
    title: 'take 2',
    createdAt: '2020-02-02T12:00',
    durationMs: 2000,
    bpm: 80,
  }),
];

describe('sortSongs', () => {
  it.each([
    ['recent', ['Café Azul', 'Take 10', 'take 2']],
    ['title', ['Café Azul', 'take 2', 'Take 10']],
    ['duration', ['Take 10', 'take 2', 'Café Azul']],
    ['tempo', ['take 2', 'Café Azul', 'Take 10']],
  ] as const)('orders by %s', (order, expectedTitles) => {
    expect(sortSongs(SONGS, order).map(song => song.title)).toEqual(
      expectedTitles,
    );
  });
});

describe('searchSongs', () => {
  it.each(['cafe', ' AZUL ', 'cafe azol'])(
    'finds Café Azul for "%s"',
    query => {
      expect(searchSongs(SONGS, query)).toEqual([SONGS[1]]);
    },
  );

  it('returns every song for a blank query', () => {
    expect(searchSongs(SONGS, ' ')).toEqual(SONGS);
  });
});

describe('formatSongDetails', () => {
  it('lists the duration, date, key and tempo of a ready song', () => {
    expect(formatSongDetails({ ...SONGS[1], key: 'Bb minor' })).toBe(
      '0:03 · 3 Mar 2020 · B♭m · 120 BPM',
    );
  });
});

import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import Fuse from 'fuse.js';
import {
  abbreviateKey,
  formatAccidentals,
  formatBpm,
  formatTime,
  joinDetails,
} from './format';
import type { LibraryOrder } from './settings';
import type { Song } from './song';

const LIST_FIELDS = ['id', 'title', 'createdAt', 'durationMs', 'bpm'] as const;

/** The fields that decide whether and where a song is listed. */
export type ListedSong = Pick<Song, (typeof LIST_FIELDS)[number]>;

const titleCollator = new Intl.Collator(undefined, { numeric: true });
const UNKNOWN_BPM = Number.MAX_SAFE_INTEGER;

const COMPARATORS: Record<
  LibraryOrder,
  (first: ListedSong, second: ListedSong) => number
> = {
  recent: (first, second) =>
    Date.parse(second.createdAt) - Date.parse(first.createdAt),
  title: (first, second) => titleCollator.compare(first.title, second.title),
  duration: (first, second) => first.durationMs - second.durationMs,
  tempo: (first, second) =>
    (first.bpm ?? UNKNOWN_BPM) - (second.bpm ?? UNKNOWN_BPM),
};

export function haveEqualListFields(
  firstSongs: ListedSong[],
  secondSongs: ListedSong[],
): boolean {
  return (
    firstSongs.length === secondSongs.length &&
    firstSongs.every(
      (song, index) =>
        song === secondSongs[index] ||
        LIST_FIELDS.every(field => song[field] === secondSongs[index][field]),
    )
  );
}

export function sortSongs(
  songs: ListedSong[],
  order: LibraryOrder,
): ListedSong[] {
  return [...songs].sort(COMPARATORS[order]);
}

/** Returns the songs whose title resembles query, best match first; all songs for a blank query. */
export function searchSongs(songs: ListedSong[], query: string): ListedSong[] {
  if (query.trim() === '') {
    return songs;
  }
  const fuse = new Fuse(songs, {
    keys: ['title'],
    threshold: 0.3,
    ignoreDiacritics: true,
    ignoreFieldNorm: true,
    ignoreLocation: true,
  });
  return fuse.search(query.trim()).map(result => result.item);
}

function formatImportDate(createdAt: string): string {
  if (isToday(createdAt)) {
    return 'Today';
  }
  return format(createdAt, isThisYear(createdAt) ? 'd MMM' : 'd MMM yyyy');
}

/** Formats a song as "3:58 · Today · Am · 96 BPM". */
export function formatSongDetails(song: Song): string {
  const isReady = song.status === 'ready';
  return joinDetails([
    formatTime(song.durationMs),
    formatImportDate(song.createdAt),
    isReady && song.key ? formatAccidentals(abbreviateKey(song.key)) : null,
    isReady && song.bpm ? formatBpm(song.bpm) : null,
  ]);
}

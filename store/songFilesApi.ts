import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { SongAnalysis } from '../model/analysis';
import {
  getAnalysisPath,
  getSpectrogramPath,
  getWaveformsPath,
} from '../model/songPaths';
import { decodeWaveforms, type Waveforms } from '../model/waveforms';
import type { FileStore } from '../services/FileStore';
import type { Services } from '../services/Services';

type ReadFile = (documentFiles: FileStore) => Promise<unknown>;

const runFileQuery: BaseQueryFn<ReadFile, unknown, SerializedError> = async (
  readFile,
  { extra },
) => {
  try {
    return { data: await readFile((extra as Services).documentFiles) };
  } catch (error) {
    return { error: miniSerializeError(error) };
  }
};

/** Reads a ready song's files, by song ID, and caches them while a screen uses them. */
export const songFilesApi = createApi({
  reducerPath: 'songFiles',
  baseQuery: runFileQuery,
  keepUnusedDataFor: 0,
  endpoints: build => ({
    getAnalysis: build.query<SongAnalysis, string>({
      query: songId => async files =>
        JSON.parse(await files.readText(getAnalysisPath(songId))),
    }),
    getWaveforms: build.query<Waveforms, string>({
      query: songId => async files =>
        decodeWaveforms(
          JSON.parse(await files.readText(getWaveformsPath(songId))),
        ),
    }),
    getSpectrogramUri: build.query<string, string>({
      query: songId => files => files.getUri(getSpectrogramPath(songId)),
    }),
  }),
});

export const {
  useGetAnalysisQuery,
  useGetWaveformsQuery,
  useGetSpectrogramUriQuery,
} = songFilesApi;

import { type ExportItem, findMixedStems } from '../../model/exportJob';
import { calculateStemGain } from '../../model/mix';
import { getStemPath } from '../../model/songPaths';
import type { StemKind } from '../../model/stem';
import type { EncodeRequest, EncoderInput } from '../../services/Encoder';
import { writeSongClickTrack } from '../clickTrack';
import type { AppThunk } from '../hooks';
import { selectMix } from '../mixesSlice';
import { createSongMidi } from './songMidi';

const STEREO_CHANNEL_COUNT = 2;

type ItemRequest = Omit<EncodeRequest, 'inputs'>;

function createStemInput(
  songId: string,
  kind: StemKind,
  gain: number,
): EncoderInput {
  return { fileStore: 'documentFiles', path: getStemPath(songId, kind), gain };
}

function renderStem(
  songId: string,
  kind: StemKind,
  request: ItemRequest,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { encoder }) =>
    encoder.encodeMix({
      ...request,
      inputs: [createStemInput(songId, kind, 1)],
    });
}

function renderMix(
  songId: string,
  request: ItemRequest,
): AppThunk<Promise<void>> {
  return (_dispatch, getState, { encoder }) => {
    const mix = selectMix(getState(), songId);
    const inputs = findMixedStems(mix).map(kind =>
      createStemInput(songId, kind, calculateStemGain(mix, kind)),
    );
    return encoder.encodeMix({ ...request, inputs });
  };
}

function renderClickTrack(
  songId: string,
  request: ItemRequest,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { cacheFiles, encoder }) => {
    const path = `${request.outputPath}.tmp`;
    await dispatch(writeSongClickTrack(songId, path, STEREO_CHANNEL_COUNT));
    await encoder.encodeMix({
      ...request,
      inputs: [{ fileStore: 'cacheFiles', path, gain: 1 }],
    });
    await cacheFiles.deletePath(path);
  };
}

function renderMidi(
  songId: string,
  request: ItemRequest,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { cacheFiles }) => {
    const content = await dispatch(createSongMidi(songId));
    await cacheFiles.writeBytes(request.outputPath, content);
  };
}

/** Writes one file of an export. A stem ignores the mix, so that it stays lossless. */
export function renderItem(
  songId: string,
  item: ExportItem,
  request: ItemRequest,
): AppThunk<Promise<void>> {
  switch (item) {
    case 'mix':
      return renderMix(songId, request);
    case 'click':
      return renderClickTrack(songId, request);
    case 'midi':
      return renderMidi(songId, request);
    default:
      return renderStem(songId, item, request);
  }
}

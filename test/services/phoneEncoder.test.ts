import type { Failure, Request, Spec } from '../../encoder/spec/NativeEncoder';
import type { EncodeRequest } from '../../services/Encoder';
import { createPhoneEncoder } from '../../services/phone/encoder';

function createPathResolver(root: string) {
  return {
    getAbsolutePath: (path: string) => `${root}/${path}`,
    prepareFilePath: async (path: string) => `${root}/${path}`,
  };
}

/** Each native task reports progress once and then ends with failure, unless it was cancelled. */
function createEncoder(failure: Failure | null = null) {
  const requests: Request[] = [];
  const cancelledTaskIds = new Set<number>();
  const nativeEncoder: Spec = {
    async startTask(taskId, request, onProgress) {
      requests.push(request);
      onProgress(0.5);
      return cancelledTaskIds.has(taskId)
        ? { code: 'cancelled', message: '' }
        : failure;
    },
    cancelTask: taskId => cancelledTaskIds.add(taskId),
  };
  const encoder = createPhoneEncoder(nativeEncoder, {
    documentFiles: createPathResolver('/documents'),
    cacheFiles: createPathResolver('/cache'),
  });
  const encodeMix = (overrides: Partial<EncodeRequest> = {}) =>
    encoder.encodeMix({
      inputs: [
        { fileStore: 'documentFiles', path: 'bass.wav', gain: 0.5 },
        { fileStore: 'cacheFiles', path: 'click.wav', gain: 1 },
      ],
      outputPath: 'mix.mp3',
      format: 'mp3_192',
      signal: new AbortController().signal,
      onProgress: () => {},
      ...overrides,
    });
  return { encodeMix, requests };
}

describe('the phone encoder', () => {
  it('passes absolute paths, gains and the bitrate to the native module', async () => {
    const { encodeMix, requests } = createEncoder();

    await encodeMix();

    expect(requests).toEqual([
      {
        inputs: [
          { path: '/documents/bass.wav', gain: 0.5 },
          { path: '/cache/click.wav', gain: 1 },
        ],
        outputPath: '/cache/mix.mp3',
        mp3BitrateKbps: 192,
      },
    ]);
  });

  it('rejects with the code of a native failure', async () => {
    const failure = { code: 'storage_full', message: 'Cannot write mix.mp3' };
    await expect(createEncoder(failure).encodeMix()).rejects.toMatchObject(
      failure,
    );
  });

  it('cancels only the task whose signal aborts', async () => {
    const { encodeMix } = createEncoder();
    const controller = new AbortController();

    const results = await Promise.allSettled([
      encodeMix({
        signal: controller.signal,
        onProgress: () => controller.abort(),
      }),
      encodeMix(),
    ]);

    expect(results).toMatchObject([
      { reason: { code: 'cancelled' } },
      { status: 'fulfilled' },
    ]);
  });

  it('rejects when the signal aborts before the task starts', async () => {
    const controller = new AbortController();
    const encoding = createEncoder().encodeMix({ signal: controller.signal });

    controller.abort();

    await expect(encoding).rejects.toMatchObject({ code: 'cancelled' });
  });
});

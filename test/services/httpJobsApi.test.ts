import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createHttpJobsApi } from '../../services/api/httpJobsApi';
import {
  ConnectionError,
  type RequestContext,
  ResponseError,
} from '../../services/JobsApi';
import { createFakeFileStore } from '../fakes/fileStore';

const UPLOAD = {
  sourcePath: 'source.mp3',
  title: 'Café "Azul"',
  idempotencyKey: 'key-1',
  onProgress() {},
};
const DOWNLOAD = { jobId: 'job-1', name: 'bass', path: 'partial' } as const;

const files = createFakeFileStore();
const api = createHttpJobsApi(files);
let handleRequest: (response: ServerResponse) => void;
let received: Pick<IncomingMessage, 'method' | 'url' | 'headers'> & {
  body: string;
};
let controller: AbortController;
let context: RequestContext;

const server = createServer(async (request, response) => {
  const { method, url, headers } = request;
  received = { method, url, headers, body: await text(request) };
  handleRequest(response.setHeader('Connection', 'close'));
});

function setResponse(statusCode: number, body: object | string) {
  handleRequest = response =>
    response
      .writeHead(statusCode)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

beforeEach(async () => {
  controller = new AbortController();
  context = {
    serverUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    deviceId: 'device-1',
    signal: controller.signal,
  };
  await files.writeText('source.mp3', 'audio bytes');
});

describe('HTTP JobsApi', () => {
  it('uploads the file and the title as multipart, with both IDs in headers', async () => {
    setResponse(202, { jobId: 'job-1' });

    expect(await api.createJob(context, UPLOAD)).toBe('job-1');
    expect(received).toMatchObject({
      method: 'POST',
      url: '/jobs',
      headers: {
        'content-type': expect.stringContaining(
          'multipart/form-data; boundary=',
        ),
        'x-device-id': 'device-1',
        'idempotency-key': 'key-1',
      },
      body: expect.stringMatching(/Café "Azul".*audio bytes/s),
    });
  });

  it('ends an upload when its signal aborts', async () => {
    handleRequest = () => controller.abort();

    await expect(api.createJob(context, UPLOAD)).rejects.toThrow(
      ConnectionError,
    );
  });

  it.each([
    [404, { code: 'job_not_found', message: 'Not found' }, 'job_not_found'],
    [502, '<html>Bad gateway</html>', null],
    [200, '<html>Sign in to this network</html>', null],
  ])('rejects status %d with body %j', async (statusCode, body, code) => {
    setResponse(statusCode, body);

    await expect(api.getJob(context, 'job-1')).rejects.toMatchObject({
      statusCode,
      code,
    });
  });

  it('rejects with ConnectionError when the connection is reset', async () => {
    handleRequest = response => response.destroy();

    await expect(api.getJob(context, 'job-1')).rejects.toThrow(ConnectionError);
  });

  it('accepts the empty response of a deletion', async () => {
    setResponse(204, '');

    await api.deleteJob(context, 'job-1');

    expect(received).toMatchObject({ method: 'DELETE', url: '/jobs/job-1' });
  });

  it('downloads a stem to the given path', async () => {
    setResponse(200, 'stem bytes');

    await api.downloadResult(context, DOWNLOAD);

    expect(received).toMatchObject({
      url: '/jobs/job-1/stems/bass',
      headers: { 'x-device-id': 'device-1' },
    });
    expect(await files.readText('partial')).toBe('stem bytes');
  });

  it('rejects a download with an error status', async () => {
    setResponse(404, { code: 'job_not_found' });

    await expect(api.downloadResult(context, DOWNLOAD)).rejects.toThrow(
      ResponseError,
    );
  });

  it('rejects a download that is shorter than its Content-Length', async () => {
    await files.writeText('partial', 'short');
    jest
      .spyOn(files, 'downloadFile')
      .mockResolvedValueOnce({ statusCode: 200, contentLength: 1000 });

    await expect(api.downloadResult(context, DOWNLOAD)).rejects.toThrow(
      ConnectionError,
    );
  });

  it('sends diagnostics without the device ID', async () => {
    setResponse(204, '');

    await api.sendDiagnostics(context.serverUrl, []);

    expect(received.body).toBe('{"events":[]}');
    expect(received.headers).not.toHaveProperty('x-device-id');
  });

  it('returns the health of a server that answers 503', async () => {
    const health = {
      database: true,
      redis: true,
      workers: true,
      models: false,
    };
    setResponse(503, health);

    expect(await api.getHealth(context.serverUrl)).toEqual(health);
  });

  it("rejects another product's health response", async () => {
    setResponse(200, { status: 'ok' });

    await expect(api.getHealth(context.serverUrl)).rejects.toThrow(
      ResponseError,
    );
  });
});

describe('job subscription', () => {
  it('sends the device ID as the first message, not in the URL', () => {
    const socket = { send: jest.fn(), onopen() {} };
    const createSocket = jest.fn(() => socket);
    Object.assign(globalThis, { WebSocket: createSocket });
    const serverUrl = 'https://stems.example.org';

    api.subscribeToJob({ ...context, serverUrl }, 'job-1', () => {});
    socket.onopen();

    expect(createSocket).toHaveBeenCalledWith(
      'wss://stems.example.org/jobs/job-1/events',
    );
    expect(socket.send).toHaveBeenCalledWith('{"deviceId":"device-1"}');
  });
});

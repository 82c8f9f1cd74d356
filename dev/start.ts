import { spawnSync } from 'node:child_process';
import { concurrently } from 'concurrently';
import {
  API_COMMAND,
  PREPARE_DATABASE_COMMAND,
  WORKER_COMMAND,
} from './serverCommands';

const preparation = spawnSync(PREPARE_DATABASE_COMMAND, {
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

const { result } = concurrently(
  [
    // Like Metro, the API listens on every interface, so that a phone on the network reaches it.
    { name: 'api', command: `${API_COMMAND} --host 0.0.0.0 --port 8000` },
    { name: 'worker', command: WORKER_COMMAND },
    { name: 'metro', command: 'npm run --silent start -- --no-interactive' },
    { name: 'preview', command: 'npm run --silent preview' },
  ],
  { prefixColors: 'auto' },
);
result.catch(() => process.exit(1));

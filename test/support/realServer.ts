import { execSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import {
  API_COMMAND,
  DROP_DATABASE_COMMAND,
  PREPARE_DATABASE_COMMAND,
  WORKER_COMMAND,
} from '../../dev/serverCommands';

const API_PORT = 8074;
const START_TIMEOUT_MS = 300_000;

export const REAL_SERVER_URL = `http://127.0.0.1:${API_PORT}`;

process.loadEnvFile('dev/development.env');

export function hasSeparationWeights() {
  return existsSync(join(process.env.MODEL_DIRECTORY!, '5c90dfd2-34c22ccb.th'));
}

/**
 * Starts the API and a worker with a database, queue and storage directory of their own.
 * Returns a function that stops them and deletes their data.
 */
export function startRealServer(previewOrigin: string) {
  const name = `sixstem_e2e_${randomUUID().slice(0, 8)}`;
  const databaseUrl = new URL(process.env.DATABASE_URL!);
  databaseUrl.pathname = `/${name}`;
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    REDIS_KEY_PREFIX: `${name}:`,
    STORAGE_DIRECTORY: mkdtempSync(join(tmpdir(), name)),
    CORS_ORIGINS: JSON.stringify([previewOrigin]),
    MIN_FREE_DISK_BYTES: '0',
  };
  execSync(PREPARE_DATABASE_COMMAND, { env });
  const processes = [
    `${API_COMMAND} --port ${API_PORT} --log-level warning`,
    WORKER_COMMAND,
  ].map(command =>
    spawn(`exec ${command}`, { env, shell: true, stdio: 'inherit' }),
  );
  const exits = processes.map(child => once(child, 'exit'));

  return async () => {
    processes.forEach(child => child.kill());
    await Promise.all(exits);
    execSync(DROP_DATABASE_COMMAND, { env });
    rmSync(env.STORAGE_DIRECTORY, { recursive: true });
  };
}

export async function waitUntilServerIsHealthy() {
  await expect(async () => {
    expect((await fetch(`${REAL_SERVER_URL}/health`)).status).toBe(200);
  }).toPass({ timeout: START_TIMEOUT_MS });
}

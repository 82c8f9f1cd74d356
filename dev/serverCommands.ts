const RUN_IN_SERVER_ENVIRONMENT = 'uv run --project server';

// Shell commands that run in the repository root.
export const PREPARE_DATABASE_COMMAND = [
  `${RUN_IN_SERVER_ENVIRONMENT} python dev/database.py create`,
  `${RUN_IN_SERVER_ENVIRONMENT} alembic --config server/alembic.ini upgrade head`,
].join(' && ');
export const DROP_DATABASE_COMMAND = `${RUN_IN_SERVER_ENVIRONMENT} python dev/database.py drop`;
export const API_COMMAND = `${RUN_IN_SERVER_ENVIRONMENT} uvicorn sixstem.api:create_app --factory --no-access-log`;
export const WORKER_COMMAND = `${RUN_IN_SERVER_ENVIRONMENT} celery --quiet --app sixstem.worker worker --beat`;

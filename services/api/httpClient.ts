import axios, { type AxiosError } from 'axios';
import { ConnectionError, ResponseError } from '../JobsApi';
import type { components } from './schema';

const REQUEST_TIMEOUT_MS = 30_000;

type ErrorBody = Partial<components['schemas']['ErrorResponse']> | null;

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

httpClient.interceptors.response.use(
  response => {
    // A captive portal or a wrong address answers 200 with HTML, which axios leaves as a string.
    if (response.status !== 204 && typeof response.data !== 'object') {
      throw new ResponseError(response.status, null);
    }
    return response;
  },
  ({ response, message }: AxiosError<ErrorBody>) => {
    throw response
      ? new ResponseError(response.status, response.data?.code ?? null)
      : new ConnectionError(message);
  },
);

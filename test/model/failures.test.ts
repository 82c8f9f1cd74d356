import { describeFailure } from '../../model/failures';
import openApi from '../../server/openapi.json';

const { ErrorCode, JobErrorCode } = openApi.components.schemas;

/** Codes of programming errors, about which the user can do nothing specific. */
const GENERIC_CODES = [
  'internal_error',
  'invalid_request',
  'job_not_done',
  'malformed_request',
  'method_not_allowed',
  'not_found',
  'range_not_satisfiable',
  'rate_limited',
  'request_too_large',
];

describe('describeFailure', () => {
  it('explains every other code in the OpenAPI file', () => {
    const unexplainedCodes = [...ErrorCode.enum, ...JobErrorCode.enum].filter(
      code => describeFailure(code) === describeFailure(null),
    );

    expect(GENERIC_CODES).toEqual(expect.arrayContaining(unexplainedCodes));
  });
});

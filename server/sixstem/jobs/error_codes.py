"""Classification of the exceptions that end a job."""

import errno

from sixstem.audio.errors import CorruptFileError, DurationExceededError, UnsupportedFormatError
from sixstem.jobs.schemas import JobErrorCode
from sixstem.weights import ModelUnavailableError


def get_job_error_code(error: Exception) -> JobErrorCode:
    match error:
        case UnsupportedFormatError():
            return JobErrorCode.UNSUPPORTED_FORMAT
        case CorruptFileError():
            return JobErrorCode.CORRUPT_FILE
        case DurationExceededError():
            return JobErrorCode.DURATION_EXCEEDED
        case ModelUnavailableError():
            return JobErrorCode.MODEL_UNAVAILABLE
        case OSError(errno=errno.ENOSPC | errno.EDQUOT):
            return JobErrorCode.SERVER_STORAGE_FULL
        case Exception(__context__=Exception() as original_error):
            # An error during cleanup, such as closing a file on a full disk, hides the original.
            return get_job_error_code(original_error)
        case _:
            return JobErrorCode.PROCESSING_FAILED

/** An error code in the user's words. */
export interface FailureText {
  title: string;
  message: string;
}

/** The codes of rejected imports, refused uploads, failed jobs and the app's own workflow. */
const FAILURE_TEXTS: Record<string, FailureText> = {
  unsupported_format: {
    title: 'Unsupported format',
    message:
      'Sixstem splits MP3, WAV, M4A and AIFF files. Convert the song to one of these and import it again.',
  },
  corrupt_file: {
    title: 'This file is damaged',
    message:
      'It’s empty or incomplete, or it isn’t audio. Try another copy of the song.',
  },
  file_too_large: {
    title: 'This file is too large',
    message:
      'Sixstem splits files of up to 100 MB. An MP3 or M4A of the song will be much smaller.',
  },
  duration_exceeded: {
    title: 'This song is too long',
    message:
      'Sixstem splits songs of up to 15 minutes. Trim it, or cut it into parts.',
  },
  unreadable_file: {
    title: 'Couldn’t open this file',
    message:
      'It may be empty, or still in the cloud. Download it to this phone and choose it again.',
  },
  storage_full: {
    title: 'Not enough storage',
    message:
      'This phone doesn’t have room for the song. Free up some space and try again.',
  },
  source_missing: {
    title: 'The original file is missing',
    message:
      'It’s no longer on this phone. Delete this song and import it again.',
  },
  upload_failed: {
    title: 'The upload was refused',
    message: 'Check the server address in Settings, or try again later.',
  },
  download_failed: {
    title: 'Couldn’t save the stems',
    message:
      'They didn’t arrive in one piece. Check your connection and try again.',
  },
  timeout: {
    title: 'Splitting took too long',
    message:
      'The server didn’t finish within 20 minutes. It may be busy, so try again in a while.',
  },
  job_not_found: {
    title: 'The stems have expired',
    message:
      'The server keeps stems for 7 days and no longer has these. Retry to split the song again.',
  },
  too_many_jobs: {
    title: 'Too many songs at once',
    message: 'Let your other songs finish, then try again.',
  },
  queue_full: {
    title: 'The server is busy',
    message: 'Too many songs are waiting. Try again in a few minutes.',
  },
  service_unavailable: {
    title: 'The server is unavailable',
    message: 'It may be restarting. Try again in a few minutes.',
  },
  server_storage_full: {
    title: 'The server is out of space',
    message: 'Try again later, or tell whoever runs your server.',
  },
  model_unavailable: {
    title: 'The server isn’t ready',
    message:
      'Its AI models aren’t installed. Tell whoever runs your server, then try again.',
  },
  worker_lost: {
    title: 'Splitting was interrupted',
    message: 'The server stopped while it was working on this song. Try again.',
  },
  processing_failed: {
    title: 'Couldn’t split this song',
    message:
      'Try again. If it fails a second time, import another copy of the song.',
  },
};

const UNKNOWN_FAILURE_TEXT: FailureText = {
  title: 'Something went wrong',
  message: 'Your song is still on this phone. Try again.',
};

export function describeFailure(errorCode: string | null): FailureText {
  return FAILURE_TEXTS[errorCode ?? ''] ?? UNKNOWN_FAILURE_TEXT;
}

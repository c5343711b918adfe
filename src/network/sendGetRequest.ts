import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { debounce } from 'es-toolkit';
import { throwIfAborted, UserError } from '../domain/errors';
import { OfflineError } from '../domain/offlineError';

/** A request fails when no byte arrives for this long. A slow one continues. */
const STALL_TIMEOUT_MS = 20_000;

interface GetOptions
  extends Pick<AxiosRequestConfig, 'headers' | 'responseType'> {
  signal?: AbortSignal;
  onBytesReceived?(byteCount: number): void;
}

/** The app's only network call. Throws CancellationError, OfflineError or UserError. */
export async function sendGetRequest<T>(
  url: string,
  {
    signal = new AbortController().signal,
    onBytesReceived,
    ...config
  }: GetOptions,
): Promise<AxiosResponse<T>> {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const restartStallTimer = debounce(abortRequest, STALL_TIMEOUT_MS, {
    signal: controller.signal,
  });
  signal.addEventListener('abort', abortRequest);
  restartStallTimer();

  try {
    return await axios.get<T>(url, {
      ...config,
      signal: controller.signal,
      withCredentials: false,
      onDownloadProgress({ loaded }) {
        // axios throttles this event, and can emit it after the request has settled.
        if (!controller.signal.aborted) {
          restartStallTimer();
          onBytesReceived?.(loaded);
        }
      },
    });
  } catch (error) {
    throwIfAborted(signal);
    if (controller.signal.aborted) {
      throw new UserError(
        'Download failed',
        'The connection stalled. Try again.',
      );
    }
    throw describeFailure(error);
  } finally {
    signal.removeEventListener('abort', abortRequest);
    // Also stops the stall timer.
    abortRequest();
  }
}

function describeFailure(error: unknown): unknown {
  if (!axios.isAxiosError(error)) {
    return error;
  }
  const status = error.response?.status ?? 0;
  // A lower status means that the connection failed before or during the response.
  return status >= 300
    ? new UserError(
        'Download failed',
        `The server answered with error ${status}. Try again later.`,
      )
    : new OfflineError();
}

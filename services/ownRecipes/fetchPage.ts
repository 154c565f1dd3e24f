import axios, { isAxiosError } from 'axios';
import type { ImportFailure } from '../../domain/ownRecipes/importFailure';
import { MAX_PAGE_MEGABYTES, PAGE_TIMEOUT_SECONDS } from '../../domain/ownRecipes/limits';

const MAX_PAGE_BYTES = MAX_PAGE_MEGABYTES * 1024 * 1024;

function getResponseFailure(error: unknown): ImportFailure {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  if (status === undefined || status < 300) return 'unreachable';
  return status === 404 || status === 410 ? 'notFound' : 'refused';
}

/** Downloads a third party's page. It bypasses `ApiClient`, so no token or cookie can be sent. */
export async function fetchPage(
  url: string,
  controller = new AbortController(),
  timeoutMilliseconds = PAGE_TIMEOUT_SECONDS * 1000,
): Promise<{ html: string } | { failure: ImportFailure }> {
  let exceededLimit: ImportFailure | undefined;
  function abortDownload(failure: ImportFailure) {
    exceededLimit = failure;
    controller.abort();
  }
  // On iOS the request's own timeout restarts with each packet, so it would not bound a slow page.
  const timer = setTimeout(() => abortDownload('timeout'), timeoutMilliseconds);

  try {
    const { data } = await axios.get<string>(url, {
      headers: { Accept: 'text/html' },
      responseType: 'text',
      // React Native sends and stores cookies unless this is false.
      withCredentials: false,
      signal: controller.signal,
      onDownloadProgress({ loaded, total = 0 }) {
        if (Math.max(loaded, total) > MAX_PAGE_BYTES) abortDownload('pageTooLarge');
      },
    });
    // Progress events are throttled, so a fast download can end before one reports its size.
    return data.length > MAX_PAGE_BYTES ? { failure: 'pageTooLarge' } : { html: data };
  } catch (error) {
    return { failure: exceededLimit ?? getResponseFailure(error) };
  } finally {
    clearTimeout(timer);
  }
}

import axios from 'axios';

const TIMEOUT_MS = 5000;

/**
 * Returns the fetchLimits service for the server at baseUrl, or null when
 * baseUrl is empty, or is not HTTPS and allowsHttp is false.
 */
export function createLimitsFetcher({baseUrl, allowsHttp}) {
  const isUsable =
    baseUrl.startsWith('https://') ||
    (allowsHttp && baseUrl.startsWith('http://'));
  if (!isUsable) {
    return null;
  }
  return async function fetchLimits() {
    const response = await axios.get('/limits', {
      baseURL: baseUrl,
      timeout: TIMEOUT_MS,
      withCredentials: false,
    });
    return response.data;
  };
}

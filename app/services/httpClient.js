import axios from 'axios';
import { SERVER_URL } from './config';

export const OFFLINE_MESSAGE = "You're offline";
const REQUEST_TIMEOUT_MS = 12_000;
const PING_TIMEOUT_MS = 5000;

export const httpClient = axios.create({
  baseURL: SERVER_URL,
  timeout: REQUEST_TIMEOUT_MS,
  // XMLHttpRequest reports upload progress and accepts React Native's `{ uri }` form parts; fetch does neither.
  adapter: 'xhr',
  validateStatus: () => true,
});

/**
 * Sends the axios request `config` and returns the response body. Rejects with a plain
 * `{ status, code, message, fields? }`. The code is "offline" when the answer is not from our server:
 * a timeout, a proxy's 502, or a Wi-Fi login page.
 */
export async function sendRequest({ token, headers, ...config }) {
  const response = await httpClient
    .request({ ...config, headers: { ...headers, Authorization: token ? `Bearer ${token}` : undefined } })
    .catch(() => null);
  if (!response?.headers['x-bunkside']) throw { status: 0, code: 'offline', message: OFFLINE_MESSAGE };
  if (response.status >= 400) throw { status: response.status, ...response.data };
  return response.data;
}

export function pingServer() {
  return sendRequest({ url: '/health', timeout: PING_TIMEOUT_MS });
}

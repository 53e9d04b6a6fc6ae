import axios from 'axios';

import { useSessionStore } from '../store/session';
import { setServerTime } from '../utils/clock';
import ApiError from './ApiError';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export const httpClient = axios.create({
  timeout: TIMEOUT_MS,
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

function convertError(error) {
  if (!error.response) {
    const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'network';
    return new ApiError({ code, message: error.message });
  }
  const { status, data } = error.response;
  return new ApiError({
    status,
    code: data?.code ?? 'service_unavailable',
    message: data?.message ?? error.message,
    details: data?.details,
  });
}

/**
 * Sends a request with the session token, and resolves to the response body.
 * `idempotencyKey` becomes the header; every other option is axios's.
 * @throws {ApiError}
 */
export async function sendRequest({ idempotencyKey, ...options }) {
  const { token } = useSessionStore.getState();
  try {
    const response = await httpClient.request({
      ...options,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        ...options.headers,
      },
    });
    if (response.headers.date) {
      setServerTime(Date.parse(response.headers.date));
    }
    return response.data;
  } catch (error) {
    if (error.response?.status === 401 && token === useSessionStore.getState().token) {
      useSessionStore.getState().endSession();
    }
    throw convertError(error);
  }
}

/** Sends `fields`, of which one is a picked file, as a multipart form. `onProgress` takes 0 to 1. */
export function sendUpload({ fields, onProgress, ...options }) {
  const data = new FormData();
  Object.entries(fields).forEach(([name, value]) => data.append(name, value));
  return sendRequest({
    method: 'POST',
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: event => onProgress?.(event.progress ?? 0),
    ...options,
  });
}

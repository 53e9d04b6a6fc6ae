import ApiError from './ApiError';
import { sendUpload } from './client';

const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;

/** @returns {Promise<import('./schema').components['schemas']['UploadResponse']>} */
export async function uploadFile({ file, onProgress }) {
  if (file.size > MAX_UPLOAD_BYTES) {
    const message = `file has size=${file.size}, expected at most ${MAX_UPLOAD_BYTES}`;
    throw new ApiError({ status: 413, code: 'request_entity_too_large', message });
  }
  return sendUpload({ url: '/uploads', fields: { file }, onProgress });
}

import type { Environment } from '../../platform/environment';
import type { ApiFailure } from './failure';
import { api, type CreateUploadApiResponse } from './generated';

export const MAX_PHOTO_COUNT = 5;

const STALL_TIMEOUT_MS = 30_000;

/** What the server answers for an empty file: sending it again cannot help. */
const MISSING_FILE_FAILURE: ApiFailure = {
  kind: 'refused',
  problem: { status: 415, code: 'invalid_photo', title: 'Invalid photo', detail: 'File is gone' },
};

interface PhotoUpload {
  userId: string;
  photoId: string;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Written by hand, because the generated `createUpload` does not send multipart. */
export const uploadsApi = api.injectEndpoints({
  endpoints: (build) => ({
    uploadPhoto: build.mutation<CreateUploadApiResponse, PhotoUpload>({
      async queryFn({ userId, photoId, onProgress }, { extra }, _, baseQuery) {
        const part = await (extra as Environment).adapters.photos.createUploadPart(userId, photoId);
        if (!part) {
          return { error: MISSING_FILE_FAILURE };
        }
        const body = new FormData();
        body.append('file', part);

        const controller = new AbortController();
        const startStallTimer = () => setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
        let stallTimer = startStallTimer();
        const { data, error } = await baseQuery({
          url: '/uploads',
          method: 'POST',
          body,
          // Without this type, axios sends the form URL-encoded on React Native.
          headers: { 'Content-Type': 'multipart/form-data', 'Idempotency-Key': photoId },
          timeout: 0,
          signal: controller.signal,
          onUploadProgress: ({ progress = 0 }) => {
            clearTimeout(stallTimer);
            stallTimer = startStallTimer();
            onProgress(progress);
          },
        });
        clearTimeout(stallTimer);
        return error ? { error } : { data: data as CreateUploadApiResponse };
      },
    }),
  }),
});

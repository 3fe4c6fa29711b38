import { normalizeAnswer } from '../../../domain/answerFormats';
import { isOpenStatus } from '../../../domain/requests';
import type { DocumentSubmission, RequestDetail } from '../../../services/api/generated';
import { MAX_PHOTO_COUNT } from '../../../services/api/uploads';
import type { PhotoValues } from '../photos/photoUploader';

export const DOCUMENTS_FIELD_KEY = 'documents';

export interface DocumentValues extends PhotoValues {
  note: string;
  replacedUploadIds: string[];
}

/** How many photos the request accepts now. An answer to a requirement may replace sent ones. */
export function countAcceptedPhotos({ status, attachments }: RequestDetail): number {
  if (status === 'pending_requirement') return MAX_PHOTO_COUNT;
  return isOpenStatus(status) ? MAX_PHOTO_COUNT - attachments.length : 0;
}

/** How many sent photos must give way to `newPhotoCount` new ones. */
export function countReplacements({ status, attachments }: RequestDetail, newPhotoCount: number) {
  const excessCount = attachments.length + newPhotoCount - MAX_PHOTO_COUNT;
  return status === 'pending_requirement' ? Math.max(excessCount, 0) : 0;
}

/** Tells whether `request` has the photos of `submission`, and its note as the latest one. */
export function containsDocuments(request: RequestDetail, submission: DocumentSubmission): boolean {
  const storedIds = request.attachments.map(({ uploadId }) => uploadId);
  const storedNote = request.events.filter(({ kind }) => kind === 'documents_sent').at(-1)?.message;
  return (
    submission.uploadIds.every((uploadId) => storedIds.includes(uploadId)) &&
    normalizeAnswer(storedNote ?? '', 'plain') === normalizeAnswer(submission.note ?? '', 'plain')
  );
}

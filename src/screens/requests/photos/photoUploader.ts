import type { UseFormReturn } from 'react-hook-form';

/** The values that a form with photos has, and its draft keeps. */
export interface PhotoValues {
  /** Local photo ids by field key. */
  photos: Record<string, string[]>;
  /** The server's upload id by photo id, for the photos that have arrived. */
  uploadIds: Record<string, string>;
  /** The field whose picker is open. A restored draft has one if Android killed the app. */
  pickingFieldKey: string;
}

export type UploadState =
  { status: 'uploading'; progress: number } | { status: 'failed'; error: unknown };

type SendPhoto = (photoId: string, onProgress: (progress: number) => void) => Promise<string>;

export function listPhotoIds(photos: PhotoValues['photos']): string[] {
  return Object.values(photos).flat();
}

/** Uploads a form's photos one at a time, so that none starves on a weak connection. */
export class PhotoUploader {
  private readonly states = new Map<string, UploadState | undefined>();
  private readonly queuedUploads = new Map<string, Promise<string>>();
  private readonly listeners = new Set<() => void>();
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(
    readonly form: UseFormReturn<PhotoValues>,
    private readonly sendPhoto: SendPhoto,
  ) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Undefined for a photo that has arrived or has not been tried. */
  getState(photoId: string): UploadState | undefined {
    return this.states.get(photoId);
  }

  /** Starts the photo's upload unless it is queued or done. A failure shows in its state. */
  startUpload(photoId: string): void {
    this.uploadPhoto(photoId).catch(() => {});
  }

  /** Returns the upload ids by field key, once every photo has arrived. */
  async uploadAllPhotos(): Promise<Record<string, string[]>> {
    const entries = Object.entries(this.form.getValues('photos')).map(async ([key, photoIds]) => [
      key,
      await Promise.all(photoIds.map((photoId) => this.uploadPhoto(photoId))),
    ]);
    return Object.fromEntries(await Promise.all(entries));
  }

  /** Makes the next `uploadAllPhotos` send every photo again. */
  clearUploadIds(): void {
    this.form.setValue('uploadIds', {});
  }

  private uploadPhoto(photoId: string): Promise<string> {
    const uploadId = this.form.getValues('uploadIds')[photoId];
    if (uploadId) {
      return Promise.resolve(uploadId);
    }
    return this.queuedUploads.get(photoId) ?? this.enqueueUpload(photoId);
  }

  private enqueueUpload(photoId: string): Promise<string> {
    const upload = this.queueTail.then(() => this.runUpload(photoId));
    this.queueTail = upload.catch(() => {});
    this.queuedUploads.set(photoId, upload);
    this.setState(photoId, { status: 'uploading', progress: 0 });
    return upload;
  }

  private async runUpload(photoId: string): Promise<string> {
    try {
      const uploadId = await this.sendPhoto(photoId, (progress) => {
        // axios throttles its events, so the last one may follow the response.
        if (!this.queuedUploads.has(photoId)) return;
        this.setState(photoId, { status: 'uploading', progress });
      });
      this.form.setValue('uploadIds', { ...this.form.getValues('uploadIds'), [photoId]: uploadId });
      this.setState(photoId, undefined);
      return uploadId;
    } catch (error) {
      this.setState(photoId, { status: 'failed', error });
      throw error;
    } finally {
      this.queuedUploads.delete(photoId);
    }
  }

  private setState(photoId: string, state: UploadState | undefined): void {
    this.states.set(photoId, state);
    this.listeners.forEach((listener) => listener());
  }
}

export type PhotoSource = 'camera' | 'gallery';

/** `blocked` is a denial that only the system's settings can lift. */
export type PickFailure = 'denied' | 'blocked' | 'unavailable';

/** `uris` is empty when the user cancels. */
export type PickResult =
  { uris: string[]; failure?: never } | { uris?: never; failure: PickFailure };

/** Picks photos, and keeps each user's unsent ones across restarts. */
export interface Photos {
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickResult>;
  /** Returns, once, what the picker delivered after Android had killed the app. */
  takePendingPhotos(): Promise<string[]>;
  /** Stores a shrunk JPEG of `sourceUri` and returns its id, a UUID. Rejects if it is no image. */
  storePhoto(userId: string, sourceUri: string): Promise<string>;
  /** Valid for this run only: iOS moves the app's directory in an update. */
  getPhotoUri(userId: string, photoId: string): string;
  /** Returns the photo as a FormData value, or undefined if its file is gone. */
  createUploadPart(userId: string, photoId: string): Promise<Blob | undefined>;
  deletePhotosExcept(userId: string, keptPhotoIds: string[]): Promise<void>;
  deleteUserPhotos(userId: string): Promise<void>;
}

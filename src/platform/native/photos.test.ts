import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createPhotos } from './photos';

const mockFileUris = new Set<string>();

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | { uri: string })[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return this.list().length > 0;
    }
    list(): Entry[] {
      const uris = [...mockFileUris].filter((uri) => uri.startsWith(this.uri));
      return uris.map((uri) => new Entry(uri));
    }
    create() {}
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      this.list().forEach(({ uri }) => mockFileUris.delete(uri));
    }
    async move(destination: Entry) {
      this.delete();
      mockFileUris.add(destination.uri);
    }
  }
  const Paths = { document: { uri: 'file:///document' }, cache: { uri: 'file:///cache' } };
  return { Directory: Entry, File: Entry, Paths };
});

const PICKED_URI = 'file:///cache/picked.heic';
const picker = jest.mocked(ImagePicker);
const photos = createPhotos();

function mockPickedImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => {
    mockFileUris.add('file:///cache/converted.jpg');
    return { uri: 'file:///cache/converted.jpg' };
  });
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => ({ width, height, saveAsync, release: jest.fn() })),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  mockFileUris.add(PICKED_URI);
  return { ...context, saveAsync };
}

beforeEach(() => mockFileUris.clear());

it.each([
  [true, 'denied'],
  [false, 'blocked'],
])('reports a refused camera with canAskAgain %s as %s', async (canAskAgain, failure) => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain } as never);

  expect(await photos.pickPhotos('camera', 5)).toEqual({ failure });
});

it('reports a phone without a camera', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true } as never);
  picker.launchCameraAsync.mockRejectedValue(new Error('Camera not available'));

  expect(await photos.pickPhotos('camera', 5)).toEqual({ failure: 'unavailable' });
});

it('returns no photo when the user cancels', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickPhotos('gallery', 5)).toEqual({ uris: [] });
});

it.each([
  [{ canceled: false, assets: [{ uri: PICKED_URI }] }, [PICKED_URI]],
  [{ code: 'ERR_FAILED_TO_WRITE_FILE', message: 'Failed to write a file' }, []],
  [null, []],
])('reads the pending result %j', async (result, expectedUris) => {
  picker.getPendingResultAsync.mockResolvedValue(result as never);

  expect(await photos.takePendingPhotos()).toEqual(expectedUris);
});

it('shrinks the long side to 2,000 pixels', async () => {
  const { resize } = mockPickedImage(3000, 4000);

  await photos.storePhoto('ana', PICKED_URI);

  expect(resize).toHaveBeenCalledWith({ height: 2000 });
});

it('re-encodes a small photo without enlarging it', async () => {
  const { resize, saveAsync } = mockPickedImage(600, 800);

  await photos.storePhoto('ana', PICKED_URI);

  expect(resize).not.toHaveBeenCalled();
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

it("leaves only the JPEG, in the user's directory", async () => {
  mockPickedImage(600, 800);

  const photoId = await photos.storePhoto('ana', PICKED_URI);

  expect([...mockFileUris]).toEqual([`file:///document/photos/ana/${photoId}.jpg`]);
});

it('has no upload part for a file that is gone', async () => {
  expect(await photos.createUploadPart('ana', 'one')).toBeUndefined();
});

it('deletes the photos that are not kept', async () => {
  mockFileUris
    .add('file:///document/photos/ana/one.jpg')
    .add('file:///document/photos/ana/two.jpg');

  await photos.deletePhotosExcept('ana', ['two']);

  expect([...mockFileUris]).toEqual(['file:///document/photos/ana/two.jpg']);
});

it("deletes one user's photos and keeps another's", async () => {
  mockFileUris
    .add('file:///document/photos/ana/one.jpg')
    .add('file:///document/photos/rui/two.jpg');

  await photos.deleteUserPhotos('ana');

  expect([...mockFileUris]).toEqual(['file:///document/photos/rui/two.jpg']);
});

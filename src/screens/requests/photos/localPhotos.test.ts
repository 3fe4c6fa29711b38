import { SEEDED_SESSION } from '../../../../dev/memoryApi/seededUser';
import { startSession } from '../../../services/session/lifecycle';
import { signIn } from '../../../test/signedInStore';
import { deleteUnusedPhotos } from './localPhotos';

const SOURCE_URI = 'file:///picker/document.jpg';

it('deletes a photo that no draft names', async () => {
  const { adapters, store } = await signIn();
  await adapters.photos.storePhoto(SEEDED_SESSION.userId, SOURCE_URI);

  await store.dispatch(deleteUnusedPhotos());

  expect(adapters.photos.storedPhotos.size).toBe(0);
});

it('deletes nothing when the stored drafts could not be read', async () => {
  const { adapters, store } = await signIn();
  await adapters.photos.storePhoto(SEEDED_SESSION.userId, SOURCE_URI);
  adapters.secureStore.getItem = () => Promise.reject(new Error('Keystore is busy'));
  await store.dispatch(startSession(SEEDED_SESSION));

  await store.dispatch(deleteUnusedPhotos());

  expect(adapters.photos.storedPhotos.size).toBe(1);
});

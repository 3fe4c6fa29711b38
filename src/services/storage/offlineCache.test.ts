import { waitFor } from '@testing-library/react-native';

import { fetchProfile, selectProfile, signIn } from '../../test/signedInStore';
import { api } from '../api/generated';
import { prefetchOfflineData } from './prefetch';

it('keeps the data and the time of an entry whose last refetch failed', async () => {
  const { memoryApi, store, restartApp } = await signIn();
  const { data, fulfilledTimeStamp } = selectProfile(store);
  memoryApi.setFault({ status: 500 });
  await fetchProfile(store);

  const newStore = await restartApp(5);

  expect(selectProfile(newStore)).toMatchObject({ data, fulfilledTimeStamp, isSuccess: true });
});

it.each([
  ['a resume', api.internalActions.onFocus()],
  ['a reconnection', api.internalActions.onOnline()],
  ['an invalidation', api.util.invalidateTags(['profile'])],
])('keeps an entry that no screen shows through %s', async (_, action) => {
  const { store } = await signIn();
  const subscription = fetchProfile(store, { subscribe: true, forceRefetch: true });
  await subscription;
  subscription.unsubscribe();

  store.dispatch(action);

  expect(selectProfile(store).data?.cpf).toBe('11144477735');
});

it('refetches an invalidated entry when a screen next asks for it', async () => {
  const { memoryApi, store } = await signIn();
  memoryApi.state.profile.email = 'nova@example.com';
  store.dispatch(api.util.invalidateTags(['profile']));

  void store.dispatch(api.endpoints.getProfile.initiate());

  await waitFor(() => expect(selectProfile(store).data?.email).toBe('nova@example.com'));
});

it('prefetches the detail of each listed request', async () => {
  const { store } = await signIn();

  await store.dispatch(prefetchOfflineData(new AbortController().signal));

  const requests = await store.dispatch(api.endpoints.listRequests.initiate({})).unwrap();
  const cachedIds = api.util.selectCachedArgsForQuery(store.getState(), 'getRequest');
  expect(cachedIds).not.toHaveLength(0);
  expect(cachedIds).toEqual(requests.items.map(({ id }) => ({ requestId: id })));
});

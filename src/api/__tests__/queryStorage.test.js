import { QueryClient } from '@tanstack/react-query';

import createMemoryDevice from '../../../dev/testing/createMemoryDevice';
import { openStorage } from '../../store/storage';
import { connectQueryStorage } from '../queryStorage';

const STORAGE_KEY = 'query:["home"]';

async function startApp(storage) {
  await openStorage(storage);
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  connectQueryStorage(queryClient);
  return queryClient;
}

async function createStorageWithHome() {
  const { storage } = createMemoryDevice();
  const queryClient = await startApp(storage);
  await queryClient.fetchQuery({
    queryKey: ['home'],
    queryFn: () => ({ earnedPaise: 500 }),
    meta: { isStored: true },
  });
  return storage;
}

test('a stored query is restored after a restart', async () => {
  const queryClient = await startApp(await createStorageWithHome());

  expect(queryClient.getQueryData(['home'])).toEqual({ earnedPaise: 500 });
});

test('a stored query of another cache version is dropped', async () => {
  const storage = await createStorageWithHome();
  const entry = JSON.parse((await storage.getMany([STORAGE_KEY]))[STORAGE_KEY]);
  await storage.setItem(STORAGE_KEY, JSON.stringify({ ...entry, version: entry.version + 1 }));

  const queryClient = await startApp(storage);

  expect(queryClient.getQueryData(['home'])).toBeUndefined();
  expect(await storage.getAllKeys()).toEqual([]);
});

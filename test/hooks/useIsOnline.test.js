import { useIsOnline } from '../../src/hooks/useIsOnline';
import { renderDataHook } from '../support/renderDataHook';
import { createFamilyFixture } from '../support/testServer';

it('is false after the network monitor reports offline', async () => {
  const { result, goOffline } = await renderDataHook(useIsOnline, createFamilyFixture());

  await goOffline();

  expect(result.current).toBe(false);
});

it('is true after a launch offline and a reconnect', async () => {
  const options = { ...createFamilyFixture(), isOnline: false };
  const { result, goOnline } = await renderDataHook(useIsOnline, options);

  await goOnline();

  expect(result.current).toBe(true);
});

import { act } from '@testing-library/react-native';

import { useUserScope } from '../../../src/context/SessionContext';
import { renderDataHook } from '../../support/renderDataHook';
import { createFamilyFixture } from '../../support/testServer';

it('removes the file of a queued photo on sign-out', async () => {
  const { server, user, profile } = createFamilyFixture();
  const app = await renderDataHook(useUserScope, { server, user, isOnline: false });
  const { localPhotos, outbox } = app.result.current;
  const photoId = await localPhotos.importPhoto('file:///cache/picked.jpg');
  const record = { id: 'message', profileId: profile.id, body: '', photoId };
  await outbox.enqueueItem({ recordType: 'message', action: 'create', record });

  await act(() => app.session.current.signOut());

  expect(app.services.openPhotoFiles(user.id).listPhotoIds()).toEqual([]);
});

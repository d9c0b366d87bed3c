import { screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../support/appState';
import { createMealLog } from '../../support/factories';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { failRequests } from '../../support/serverFaults';
import { createFamilyFixture, listRequests } from '../../support/testServer';

const UPLOAD_ROUTE = 'PUT /photos/{id}';
const UNSUPPORTED_PHOTO = { status: 422, code: 'photo_unsupported' };
const STORED_PHOTO_ID = '0b1f6c52-7a3e-4d19-8c44-2f5e9a7d3b10';

async function launchApp(fixture = createFamilyFixture()) {
  const app = await renderApp(fixture);
  const { photoPicker, openPhotoFiles } = app.services;
  return { ...fixture, app, photoPicker, photoFiles: openPhotoFiles(fixture.user.id) };
}

async function openMealForm(mealFields) {
  const fixture = createFamilyFixture();
  const mealLog = createMealLog(fixture.server, { profile: fixture.profile, ...mealFields });
  const launchedApp = await launchApp(fixture);
  await pressButton(/^Lunch/);
  return { ...launchedApp, mealLog };
}

async function attachMealPhoto() {
  await pressButton('Take photo');
  await screen.findByLabelText('Remove photo');
}

async function composePhotoMessage(text) {
  await pressControl('tab', 'Messages');
  await fillField('Message your care team', text);
  await pressButton('Add a photo');
  await pressButton('Take photo');
}

/** The camera never returns to this launch, and its photo is delivered to the next one. */
function interruptCamera(photoPicker) {
  photoPicker.pickPhoto.mockReturnValue(new Promise(() => {}));
  photoPicker.recoverPhoto.mockResolvedValueOnce('file:///cache/recovered.jpg');
}

describe('meal photo', () => {
  it('uploads the photo with its meal, and then removes the local file', async () => {
    const { server, mealLog, photoFiles } = await openMealForm();
    await attachMealPhoto();
    const [photoId] = photoFiles.listPhotoIds();

    await pressButton('Save changes');

    await waitFor(() => expect(photoFiles.listPhotoIds()).toEqual([]));
    expect(listRequests(server, UPLOAD_ROUTE)).toMatchObject([{ params: { id: photoId } }]);
    expect(mealLog.photoId).toBe(photoId);
  });

  it('keeps the stored photo of an edited meal', async () => {
    const { mealLog } = await openMealForm({ photoId: STORED_PHOTO_ID });
    await fillField('Note (optional)', 'Edited');

    await pressButton('Save changes');

    await waitFor(() =>
      expect(mealLog).toMatchObject({ note: 'Edited', photoId: STORED_PHOTO_ID }),
    );
  });

  it('loads a stored photo with the bearer token and no disk cache', async () => {
    const { server } = await openMealForm({ photoId: STORED_PHOTO_ID });
    const [token] = server.db.userIdsByToken.keys();

    const image = await screen.findByLabelText('Photo');

    expect(image.props).toMatchObject({
      cachePolicy: 'memory',
      source: [{ headers: { Authorization: `Bearer ${token}` } }],
    });
  });

  it('sends the meal without a rejected photo, and says so', async () => {
    const { server, mealLog } = await openMealForm();
    failRequests(server, UPLOAD_ROUTE, UNSUPPORTED_PHOTO);
    await fillField('Note (optional)', 'Edited');
    await attachMealPhoto();

    await pressButton('Save changes');

    expect(await screen.findByText("A photo couldn't be sent")).toBeOnTheScreen();
    expect(mealLog).toMatchObject({ note: 'Edited', photoId: null });
  });

  it('removes the local file when the form is discarded', async () => {
    const { photoFiles } = await openMealForm();
    await attachMealPhoto();

    await pressButton('Close');
    await pressButton('Leave');

    await waitFor(() => expect(photoFiles.listPhotoIds()).toEqual([]));
  });

  it('reports a photo that cannot be read', async () => {
    const { photoPicker } = await openMealForm();
    photoPicker.pickPhoto.mockRejectedValue(new Error('cannot decode the image'));

    await pressButton('Choose photo');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn't add that photo/);
  });

  async function restartWithCameraOpen() {
    const { app, photoPicker } = await openMealForm();
    interruptCamera(photoPicker);
    await fillField('Note (optional)', 'Before the camera');
    await pressButton('Take photo');
    await app.restartApp();
  }

  it('restores the unsaved form and the photo after a restart with the camera open', async () => {
    await restartWithCameraOpen();

    expect(await screen.findByLabelText('Remove photo')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Before the camera');
  });

  it('asks for confirmation before a restored form closes', async () => {
    await restartWithCameraOpen();

    await pressButton('Close');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  async function openFormWithoutPermission() {
    const { photoPicker } = await launchApp();
    photoPicker.isPermissionDenied.mockResolvedValue(true);
    await pressButton('Log meal');
    await screen.findByText(/in Settings/);
    return photoPicker;
  }

  it('opens Settings from the note', async () => {
    const photoPicker = await openFormWithoutPermission();

    await pressButton(/in Settings/);

    expect(photoPicker.openSettings).toHaveBeenCalledTimes(1);
  });

  it('is checked again on return to the foreground', async () => {
    const photoPicker = await openFormWithoutPermission();
    await setAppState('background');
    photoPicker.isPermissionDenied.mockResolvedValue(false);

    await setAppState('active');

    expect(await screen.findByText('Take photo')).toBeOnTheScreen();
  });
});

describe('message photo', () => {
  it('sends the text without a rejected photo, and says so', async () => {
    const { server } = await launchApp();
    failRequests(server, UPLOAD_ROUTE, UNSUPPORTED_PHOTO);
    await composePhotoMessage('Her plate');

    await pressButton('Send');

    expect(await screen.findByText("A photo couldn't be sent")).toBeOnTheScreen();
    expect(server.db.messages).toMatchObject([{ body: 'Her plate', photoId: null }]);
  });

  it.each([
    ['it has no text', '', UNSUPPORTED_PHOTO],
    ['the profile is forbidden', 'Her plate', { status: 403, code: 'forbidden' }],
  ])('rejects the message and keeps its photo when %s', async (description, text, failure) => {
    const { server, photoFiles } = await launchApp();
    failRequests(server, UPLOAD_ROUTE, failure);
    await composePhotoMessage(text);

    await pressButton('Send');

    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
    expect(photoFiles.listPhotoIds()).toHaveLength(1);
  });

  it("removes orphaned files at launch, and keeps a draft's photo", async () => {
    const { app, photoFiles } = await launchApp();
    await composePhotoMessage('');
    await screen.findByLabelText('Remove photo');
    const [draftPhotoId] = photoFiles.listPhotoIds();
    await photoFiles.addPhoto('orphan', 'file:///cache/orphan.jpg');

    await app.restartApp();

    await waitFor(() => expect(photoFiles.listPhotoIds()).toEqual([draftPhotoId]));
  });

  it('restores the draft and the photo after a restart with the camera open', async () => {
    const { app, photoPicker } = await launchApp();
    interruptCamera(photoPicker);
    await composePhotoMessage('Her plate');

    await app.restartApp();

    expect(await screen.findByLabelText('Remove photo')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message your care team')).toHaveDisplayValue('Her plate');
  });
});

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { DATABASE_NAME } from '../../src/db/database';
import { createTestDevice } from '../support/testDevice';

async function launchWithDesign() {
  const device = createTestDevice({ packCredits: 10 });
  const app = await device.launchApp();
  return { ...device, app, design: await app.createDesign() };
}

describe('editing a design', () => {
  it('keeps a favourite across launches', async () => {
    const { app, design, launchApp } = await launchWithDesign();

    await app.designs.toggleFavorite(design.id);

    expect((await launchApp()).getDesigns()).toMatchObject([{ isFavorite: true }]);
  });

  it('reverts a favourite that cannot be stored', async () => {
    const { app, design } = await launchWithDesign();
    jest.spyOn(createAsyncStorage(DATABASE_NAME), 'setItem').mockRejectedValueOnce(new Error());

    expect(await app.designs.toggleFavorite(design.id)).toBe('failed');
    expect(app.getDesigns()).toMatchObject([{ isFavorite: false }]);
  });

  it('truncates a brief at 280 characters without splitting an emoji', async () => {
    const { app, design } = await launchWithDesign();

    await app.designs.setBrief(design.id, `a${'💅'.repeat(300)}`);

    expect(app.getDesigns()[0].briefText).toBe(`a${'💅'.repeat(279)}`);
  });
});

describe('deleting a design', () => {
  it('keeps the photo while another design uses it', async () => {
    const { app, design, platform } = await launchWithDesign();
    await app.createDesign({ shape: 'oval' });

    expect(await app.designs.deleteDesign(design.id)).toBe('deleted');
    expect(await platform.files.hasFile(design.result.fileName)).toBe(false);
    expect(await platform.files.hasFile(`photo-${design.photoId}.jpg`)).toBe(true);
  });

  it('deletes the photo with the last design that uses it', async () => {
    const { app, design, platform } = await launchWithDesign();

    await app.designs.deleteDesign(design.id);

    expect(await platform.files.listFileNames()).toEqual([]);
    expect(app.stores.draft.getState().photoId).toBeNull();
  });

  it('refunds a design that is still generating', async () => {
    const { app, server } = await launchWithDesign();
    server.model = 'slow';
    const design = await app.createDesign({ shape: 'oval' });

    expect(await app.designs.deleteDesign(design.id)).toBe('deleted');
    expect(server.ledger.packCredits).toBe(9);
  });
});

describe('deleting all designs', () => {
  it('removes every record and file while offline, and keeps the balance', async () => {
    const { app, launchApp, platform, scenario } = await launchWithDesign();
    await app.photos.pickFromLibrary('foot');
    scenario.setState({ network: 'offline' });

    expect(await app.designs.deleteAllDesigns()).toBe('deleted');

    expect(await platform.files.listFileNames()).toEqual([]);
    const { stores } = await launchApp();
    expect(stores.design.getState().designs).toEqual([]);
    expect(stores.photo.getState().photosById).toEqual({});
    expect(stores.entitlement.getState().entitlement.packCredits).toBe(9);
  });
});

describe('saving and sharing', () => {
  it('saves the full result to the photo library', async () => {
    const { app, design, platform } = await launchWithDesign();

    expect(await app.sharing.saveToPhotos(design.id)).toBe('saved');
    expect(platform.calls.savedUris).toEqual([platform.files.getUri(design.result.fileName)]);
  });

  it.each([
    [{ savePermission: 'denied' }, 'denied'],
    [{ storage: 'full' }, 'storage_full'],
  ])('reports a save under %j', async (changes, expectedOutcome) => {
    const { app, design, scenario } = await launchWithDesign();
    scenario.setState(changes);

    expect(await app.sharing.saveToPhotos(design.id)).toBe(expectedOutcome);
  });

  it('shares the result, the card and the text', async () => {
    const { app, design, platform } = await launchWithDesign();
    jest.spyOn(platform.viewCapture, 'captureView').mockResolvedValue('file:///card.jpg');

    await app.sharing.shareDesign(design.id, 'For Saturday', { current: null });

    const resultUri = platform.files.getUri(design.result.fileName);
    expect(platform.calls.sharedContents).toEqual([
      { imageUris: [resultUri, 'file:///card.jpg'], message: 'For Saturday' },
    ]);
  });

  it('deletes the captured card after sharing', async () => {
    const { app, design, platform } = await launchWithDesign();

    await app.sharing.shareDesign(design.id, '', { current: null });

    expect(platform.files.listTemporaryUris()).toEqual([]);
  });

  it('reports a missing result file', async () => {
    const { app, design, platform } = await launchWithDesign();
    await platform.files.deleteFile(design.result.fileName);

    expect(await app.sharing.shareDesign(design.id, '', { current: null })).toBe('missing_file');
  });
});

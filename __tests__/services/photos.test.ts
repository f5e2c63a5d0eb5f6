import { SAMPLE_PHOTOS } from '../../src/data/samples';
import { PlatformError } from '../../src/platform';
import { createTestDevice, DESIGN_OPTIONS, flushPromises } from '../support/testDevice';

async function importImage(device, imageSize) {
  const app = await device.launchApp();
  const uri = device.platform.files.createTemporaryFile(imageSize);
  return app.photos.importCameraPhoto(uri, 'hand');
}

describe('importing a photo', () => {
  it.each([
    [
      { width: 3024, height: 4032 },
      { width: 1152, height: 1536 },
    ],
    [
      { width: 512, height: 700 },
      { width: 512, height: 700 },
    ],
  ])('stores %j as %j', async (imageSize, expectedSize) => {
    expect(await importImage(createTestDevice(), imageSize)).toMatchObject({ photo: expectedSize });
  });

  it.each([
    [{ width: 511, height: 900 }, 'too_small'],
    [{ width: 8000, height: 2000 }, 'too_narrow'],
    [null, 'unreadable'],
  ])('refuses %j as %s and leaves no file', async (imageSize, errorCode) => {
    const device = createTestDevice();

    expect(await importImage(device, imageSize)).toEqual({ status: 'failed', errorCode });
    expect(await device.platform.files.listFileNames()).toEqual([]);
    expect(device.platform.files.listTemporaryUris()).toEqual([]);
  });

  it('deletes the source copy, which holds location metadata', async () => {
    const device = createTestDevice();

    await importImage(device, { width: 3024, height: 4032 });

    expect(device.platform.files.listTemporaryUris()).toEqual([]);
  });

  it('reports a full disk', async () => {
    const device = createTestDevice();
    device.scenario.setState({ storage: 'full' });

    expect(await importImage(device)).toEqual({ status: 'failed', errorCode: 'storage_full' });
  });

  it('reports a system camera that cannot start', async () => {
    const { launchApp, platform } = createTestDevice();
    jest
      .spyOn(platform.photoPicker, 'takeWithSystemCamera')
      .mockRejectedValue(new PlatformError('camera_unavailable'));

    const outcome = await (await launchApp()).photos.takeWithSystemCamera('foot');

    expect(outcome).toEqual({ status: 'failed', errorCode: 'camera_unavailable' });
  });

  it("keeps the draft's photo when the picker is cancelled", async () => {
    const { launchApp, platform } = createTestDevice();
    const app = await launchApp();
    const { photo } = await app.photos.pickFromLibrary('hand');
    jest.spyOn(platform.photoPicker, 'pickFromLibrary').mockResolvedValue(null);

    expect(await app.photos.pickFromLibrary('hand')).toEqual({ status: 'cancelled' });
    expect(app.stores.draft.getState().photoId).toBe(photo.id);
  });

  it('stores a sample once', async () => {
    const { photos } = await createTestDevice().launchApp();

    const firstOutcome = await photos.importSample(SAMPLE_PHOTOS[0]);

    expect(await photos.importSample(SAMPLE_PHOTOS[0])).toEqual(firstOutcome);
  });

  it('deletes the replaced photo when no design uses it', async () => {
    const { launchApp, platform } = createTestDevice();
    const app = await launchApp();
    await app.photos.pickFromLibrary('hand');

    const { photo } = await app.photos.pickFromLibrary('hand');

    expect(await platform.files.listFileNames()).toEqual([photo.fileName, photo.thumbnailFileName]);
  });
});

describe('the draft', () => {
  it('survives a restart', async () => {
    const { launchApp } = createTestDevice();
    const app = await launchApp();
    await app.prepareDraft();
    await flushPromises();

    expect((await launchApp()).stores.draft.getState()).toEqual(app.stores.draft.getState());
  });

  it("takes a design's photo and options for a variation", async () => {
    const app = await createTestDevice({ packCredits: 1 }).launchApp();
    const design = await app.createDesign();
    await app.photos.pickFromLibrary('foot');
    app.draft.resetOptions();

    app.draft.loadFromDesign(design.id);

    expect(app.stores.draft.getState()).toEqual({ ...DESIGN_OPTIONS, photoId: design.photoId });
  });
});

describe('the nail check', () => {
  async function checkSample(device) {
    const app = await device.launchApp();
    const { photo } = await app.photos.importSample(SAMPLE_PHOTOS[0]);
    await app.photos.checkNails(photo.id);
    await app.photos.checkNails(photo.id);
    return app.stores.photo.getState().nailChecksByPhotoId[photo.id];
  }

  it('uploads a photo once and keeps its outlines', async () => {
    const device = createTestDevice();

    expect((await checkSample(device)).outlines).toHaveLength(5);
    expect(device.server.countRequests('/photos/detect-nails')).toBe(1);
  });

  it('is unavailable when the server refuses it', async () => {
    const device = createTestDevice();
    device.server.errorCodesByPath.set('/photos/detect-nails', 'rate_limited');

    expect(await checkSample(device)).toEqual({ status: 'unavailable' });
  });
});

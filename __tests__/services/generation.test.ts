import { PlatformError } from '../../src/platform';
import { createTestDevice, DESIGN_OPTIONS, flushPromises } from '../support/testDevice';

describe('starting a design', () => {
  it('stores the result and its thumbnail for one credit', async () => {
    const { launchApp, platform } = createTestDevice({ packCredits: 10 });
    const app = await launchApp();

    const design = await app.createDesign();

    expect(design).toMatchObject({ ...DESIGN_OPTIONS, status: 'done', creditSource: 'pack' });
    expect(design.result.nailBounds).toEqual({ left: 200, top: 300, width: 700, height: 400 });
    expect(design.result.thumbnailFileName).not.toBe(design.result.fileName);
    expect(await platform.files.listFileNames()).toEqual(
      expect.arrayContaining([design.result.fileName, design.result.thumbnailFileName]),
    );
    expect(app.stores.entitlement.getState().entitlement.packCredits).toBe(9);
  });

  it('delivers the result when its thumbnail cannot be made', async () => {
    const { launchApp, platform } = createTestDevice({ packCredits: 1 });
    jest
      .spyOn(platform.imageEditor, 'cropImage')
      .mockRejectedValue(new PlatformError('storage_full'));

    const { status, result } = await (await launchApp()).createDesign();

    expect(status).toBe('done');
    expect(await platform.files.hasFile(result.thumbnailFileName)).toBe(true);
  });

  it('uploads the design id first and the image last', async () => {
    const { launchApp, server } = createTestDevice({ packCredits: 1 });
    await (await launchApp()).createDesign();

    const { body } = server.requests.find(({ path }) => path === '/designs/generate');

    expect([...body.keys()].join()).toBe(
      'designId,kind,shape,length,style,colorName,colorHex,image',
    );
  });

  it('makes one design from a double tap', async () => {
    const { launchApp, server } = createTestDevice({ packCredits: 10 });
    const app = await launchApp();
    await app.prepareDraft();

    const outcomes = await Promise.all([
      app.generation.startDesign(),
      app.generation.startDesign(),
    ]);
    await flushPromises();

    expect(outcomes.map(({ status }) => status)).toEqual(['started', 'ignored']);
    expect(server.ledger.packCredits).toBe(9);
  });

  it('returns the design that is still generating for the same draft', async () => {
    const { launchApp, server } = createTestDevice({ packCredits: 10 });
    server.model = 'slow';
    const app = await launchApp();
    const design = await app.createDesign();

    expect(await app.generation.startDesign()).toEqual({ status: 'started', designId: design.id });
    expect(server.countRequests('/designs/reserve')).toBe(1);
  });

  it('opens a finished design with the same photo and options, even offline', async () => {
    const { launchApp, scenario } = createTestDevice({ packCredits: 1 });
    const app = await launchApp();
    const design = await app.createDesign();
    scenario.setState({ network: 'offline' });
    await app.prepareDraft();

    expect(await app.generation.startDesign()).toEqual({ status: 'existing', designId: design.id });
  });

  it('ignores a draft without a shape', async () => {
    const app = await createTestDevice({ packCredits: 1 }).launchApp();
    await app.prepareDraft({ shape: null });

    expect(await app.generation.startDesign()).toEqual({ status: 'ignored' });
  });

  it('makes no reservation at zero balance and keeps the draft', async () => {
    const { launchApp, server } = createTestDevice({ plan: 'weekly', planUsed: 5 });
    const app = await launchApp();
    await app.prepareDraft();

    expect(await app.generation.startDesign()).toEqual({ status: 'no_credits' });
    expect(server.countRequests('/designs/reserve')).toBe(0);
    expect(app.stores.draft.getState()).toMatchObject(DESIGN_OPTIONS);
  });

  it('asks the server before refusing on a cached balance of 0', async () => {
    const { launchApp, server } = createTestDevice();
    const app = await launchApp();
    server.ledger.packCredits = 1;

    expect((await app.createDesign()).status).toBe('done');
  });

  it('leaves no design behind when the cached credit was spent elsewhere', async () => {
    const { launchApp, server } = createTestDevice({ packCredits: 1 });
    const app = await launchApp();
    await app.prepareDraft();
    server.ledger.packCredits = 0;

    expect(await app.generation.startDesign()).toEqual({ status: 'no_credits' });
    expect((await launchApp()).getDesigns()).toEqual([]);
  });

  it('reports offline without creating a design', async () => {
    const { launchApp, scenario } = createTestDevice({ packCredits: 1 });
    const app = await launchApp();
    await app.prepareDraft();
    scenario.setState({ network: 'offline' });

    expect(await app.generation.startDesign()).toEqual({ status: 'offline' });
    expect(app.getDesigns()).toEqual([]);
  });

  it('reports unreachable when no user could be created', async () => {
    const { launchApp, scenario } = createTestDevice();
    scenario.setState({ network: 'server_down' });
    const app = await launchApp();
    await app.prepareDraft();

    expect(await app.generation.startDesign()).toEqual({ status: 'unreachable' });
  });
});

describe('a failed design', () => {
  it.each([
    ['no_nails', 'no_nails'],
    ['safety_refusal', 'refused'],
    ['corrupt_image', 'invalid_photo'],
    ['model_error', 'server'],
    ['server_busy', 'server'],
  ])('is refunded after the server answers %s', async (serverCode, errorCode) => {
    const { launchApp, server } = createTestDevice({ packCredits: 1 });
    server.model = serverCode;

    const design = await (await launchApp()).createDesign();

    expect(design).toMatchObject({ status: 'failed', errorCode, isRefundPending: false });
    expect(server.ledger.packCredits).toBe(1);
  });

  it('is refunded after a cancel', async () => {
    const { launchApp, server } = createTestDevice({ packCredits: 1 });
    server.model = 'slow';
    const app = await launchApp();
    const design = await app.createDesign();

    await app.generation.cancelDesign(design.id);

    expect(app.getDesigns()).toMatchObject([{ errorCode: 'cancelled', isRefundPending: false }]);
    expect(server.ledger.packCredits).toBe(1);
  });

  it('times out at 60 s and is refunded', async () => {
    jest.useFakeTimers();
    const { launchApp, server } = createTestDevice({ packCredits: 1 });
    server.model = 'slow';
    const app = await launchApp();
    await app.createDesign();

    await jest.advanceTimersByTimeAsync(59_999);
    expect(app.getDesigns()).toMatchObject([{ status: 'generating' }]);
    await jest.advanceTimersByTimeAsync(1);

    expect(app.getDesigns()).toMatchObject([{ errorCode: 'timeout', isRefundPending: false }]);
    expect(server.ledger.packCredits).toBe(1);
  });

  it('is refunded when its photo file is missing', async () => {
    const { launchApp, server, platform } = createTestDevice({ packCredits: 1 });
    const app = await launchApp();
    await app.prepareDraft();
    await platform.files.deleteFile(`photo-${app.stores.draft.getState().photoId}.jpg`);

    await app.generation.startDesign();
    await flushPromises();

    expect(app.getDesigns()).toMatchObject([{ errorCode: 'missing_photo' }]);
    expect(server.ledger.packCredits).toBe(1);
  });

  it('costs one credit in total when a retry succeeds', async () => {
    const { launchApp, server } = createTestDevice({ packCredits: 2 });
    server.model = 'model_error';
    const app = await launchApp();
    const design = await app.createDesign();
    server.model = 'succeed';

    await app.generation.retryDesign(design.id);
    await flushPromises();

    expect(app.getDesigns()).toMatchObject([{ id: design.id, status: 'done', errorCode: null }]);
    expect(server.ledger.packCredits).toBe(1);
  });

  it('is reused when the same draft is started again', async () => {
    const { launchApp, server } = createTestDevice({ packCredits: 1 });
    server.model = 'model_error';
    const app = await launchApp();
    const design = await app.createDesign();

    expect((await app.createDesign()).id).toBe(design.id);
  });

  it('keeps its error when a retry finds no credit', async () => {
    const { launchApp, server } = createTestDevice({ packCredits: 1 });
    server.model = 'model_error';
    const app = await launchApp();
    const design = await app.createDesign();
    server.ledger.packCredits = 0;

    expect(await app.generation.retryDesign(design.id)).toEqual({ status: 'no_credits' });
    expect(app.getDesigns()).toEqual([design]);
  });
});

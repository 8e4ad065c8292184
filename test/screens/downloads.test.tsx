import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCatalog, buildSubscription, CHILD_ID, LESSON_MARKDOWN, USER_ID } from '../support/builders';
import { CERTIFICATE, deferDownloads, WORKBOOK } from '../support/downloads';
import { renderApp, type RenderAppOptions, type TestApp } from '../support/renderApp';

const CERTIFICATE_PATH = `users/${USER_ID}/certificates/${CERTIFICATE.id}`;

async function openDownloads(options: RenderAppOptions = {}): Promise<TestApp> {
  const app = await renderApp({ catalog: buildCatalog({ files: [WORKBOOK] }), ...options });
  await app.navigate('Downloads');
  return app;
}

async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  // fireEvent returns the handler’s promise, which a deferred download would never settle.
  await act(async () => void fireEvent.press(button));
}

async function saveWorkbook(): Promise<void> {
  await pressButton('Download Starter workbook');
  await screen.findByText('Offline');
}

function listFiles(app: TestApp): string[] {
  return [...app.services.fileStorage.files.keys()];
}

function publishFiles(app: TestApp, files: (typeof WORKBOOK)[]): Promise<void> {
  return act(async () =>
    app.server.publishCatalog(buildCatalog({ version: 'v2', files }), () => LESSON_MARKDOWN),
  );
}

describe('the list', () => {
  test('shows the progress of a download', async () => {
    const app = await openDownloads();
    const pendingDownloads = deferDownloads(app.services.fileStorage);
    await pressButton('Download Starter workbook');

    act(() => pendingDownloads[0].reportProgress(0.25));

    expect(screen.getByText('25% of 4 MB')).toBeOnTheScreen();
  });

  test('shows the space that downloads use', async () => {
    await openDownloads();

    await saveWorkbook();

    expect(screen.getByText('4 MB on this device')).toBeOnTheScreen();
  });

  test('offers the download again after it is cancelled', async () => {
    const app = await openDownloads();
    deferDownloads(app.services.fileStorage);
    await pressButton('Download Starter workbook');

    await pressButton('Cancel downloading Starter workbook');

    expect(screen.getByRole('button', { name: 'Download Starter workbook' })).toBeOnTheScreen();
  });

  test('explains a full disk', async () => {
    const app = await openDownloads();
    app.services.fileStorage.availableBytes = 1_000_000;

    await pressButton('Download Starter workbook');

    expect(await screen.findByText(/There isn’t room for another 4 MB/)).toBeOnTheScreen();
  });

  test('says "Needs connection" when the app closed during the download and starts offline', async () => {
    const app = await openDownloads();
    const pendingDownloads = deferDownloads(app.services.fileStorage);
    await pressButton('Download Starter workbook');
    act(() => pendingDownloads[0].reportProgress(0.25));
    await app.setOnline(false);

    await app.relaunch();
    await app.navigate('Downloads');

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).toBeNull();
  });

  test('shares a saved file', async () => {
    const app = await openDownloads();
    await saveWorkbook();

    await pressButton('Options for Starter workbook');
    await pressButton('Share or print');

    await waitFor(() => expect(app.services.fileStorage.sharedPaths).toEqual(listFiles(app)));
  });

  test('deletes a saved file', async () => {
    const app = await openDownloads();
    await saveWorkbook();

    await pressButton('Options for Starter workbook');
    await pressButton('Delete from this device');

    await screen.findByText('No signal at the pool?');
    expect(listFiles(app)).toEqual([]);
  });

  test('offers the new version of a republished file', async () => {
    const app = await openDownloads();
    await saveWorkbook();

    await publishFiles(app, [{ ...WORKBOOK, mediaId: 'members/second.pdf' }]);

    expect(await screen.findByText('Update available')).toBeOnTheScreen();
  });

  test('deletes the copy of a withdrawn file at the next launch', async () => {
    const app = await openDownloads();
    await saveWorkbook();
    await publishFiles(app, []);
    await waitFor(() => expect(screen.queryByText('Starter workbook')).toBeNull());

    await app.relaunch();

    await waitFor(() => expect(listFiles(app)).toEqual([]));
  });

  test('opens the subscription screen from a locked file', async () => {
    const catalog = buildCatalog({ files: [{ ...WORKBOOK, courseId: 'pool' }] });
    const app = await openDownloads({ catalog, entitlements: [buildSubscription(1)] });

    await pressButton(/Starter workbook/);

    expect(app.getRouteName()).toBe('Subscription');
  });
});

describe('certificates', () => {
  async function openWithSavedCertificate(): Promise<TestApp> {
    const app = await openDownloads({ prepare: ({ server }) => server.set(CERTIFICATE_PATH, CERTIFICATE) });
    await screen.findByText('Offline');
    return app;
  }

  test('saves a new certificate without a tap', async () => {
    const app = await openDownloads();

    await act(async () => app.server.set(CERTIFICATE_PATH, CERTIFICATE));

    await screen.findByText('Offline');
    expect(listFiles(app)).toEqual([expect.stringContaining('Milas-diploma.pdf')]);
  });

  test('does not save a deleted copy again', async () => {
    const app = await openWithSavedCertificate();
    await pressButton('Delete all downloads');
    await pressButton('Delete');
    await screen.findByText('No signal at the pool?');

    await app.relaunch();
    await app.navigate('Downloads');

    expect(listFiles(app)).toEqual([]);
  });

  test('deletes the copy with its child', async () => {
    const app = await openWithSavedCertificate();

    await act(async () => app.server.set(`users/${USER_ID}/children/${CHILD_ID}`, { deletedAt: 1 }));

    await waitFor(() => expect(listFiles(app)).toEqual([]));
  });
});

describe('the viewer', () => {
  async function openWorkbook(app: TestApp): Promise<void> {
    await app.navigate('DocumentViewer', { downloadId: WORKBOOK.id });
  }

  test('downloads a file that is not saved yet', async () => {
    const app = await openDownloads();

    await openWorkbook(app);

    expect(await screen.findByTestId('pdf-view')).toHaveTextContent(/^file:.*Starter-workbook\.pdf$/);
  });

  test('opens a saved file offline after the document directory has moved', async () => {
    const app = await openDownloads();
    await saveWorkbook();
    await app.setOnline(false);
    app.services.fileStorage.documentDirectoryUri = 'file:///after-update';

    await app.relaunch();
    await openWorkbook(app);

    expect(await screen.findByTestId('pdf-view')).toHaveTextContent(/^file:\/\/\/after-update\//);
  });

  test('opens a file that needed a connection once the device reconnects', async () => {
    const app = await openDownloads();
    await app.setOnline(false);
    await openWorkbook(app);
    await screen.findByText(/This isn’t on your device yet/);

    await app.setOnline(true);

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('waits for a certificate that has not reached the device yet', async () => {
    const app = await openDownloads();
    await app.navigate('DocumentViewer', { downloadId: CERTIFICATE.id });

    await act(async () => app.server.set(CERTIFICATE_PATH, CERTIFICATE));

    expect(await screen.findByTestId('pdf-view')).toHaveTextContent(/Milas-diploma/);
  });

  test('downloads a fresh copy of an unreadable file', async () => {
    const app = await openDownloads();
    await openWorkbook(app);
    fireEvent(await screen.findByTestId('pdf-view'), 'error', new Error('Damaged'));
    const download = jest.spyOn(app.services.fileStorage, 'download');

    await pressButton('Try again');

    await screen.findByTestId('pdf-view');
    expect(download).toHaveBeenCalledTimes(1);
  });
});

test('lists every lesson of a course that was downloaded from the route', async () => {
  const app = await renderApp();
  await app.navigate('Tabs', { screen: 'Route' });
  await pressButton('Download course · 3 MB');
  await screen.findByText('Course saved offline');

  await app.navigate('Downloads');

  expect(screen.getAllByText('Offline')).toHaveLength(3);
});

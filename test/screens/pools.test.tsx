import type { Pool } from '@domain/pools';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { formatDistance } from '@/features/pools/formatDistance';
import { buildTiles, computeTileBounds } from '../../scripts/pools/buildTiles';
import type { FakeServer } from '../fakes/FakeServer';
import { buildPoolGrid } from '../support/poolBuilders';
import { renderApp, type RenderAppOptions, type TestApp } from '../support/renderApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
}));

const VIENNA = { lat: 48.175, lng: 16.378 };
const AMSTERDAM = { lat: 52.37, lng: 4.89 };
const TOWNS_FILE = 'Vienna\tAustria\t48.208\t16.372\nKöln\tGermany\t50.933\t6.95';

function setPermission(status: 'granted' | 'denied' | 'undetermined'): void {
  const permission = { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission as never);
}

function setPosition({ lat, lng }: typeof VIENNA): void {
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockResolvedValue({ coords: { latitude: lat, longitude: lng } } as never);
}

function publishPools(server: FakeServer, pools: Pool[]): void {
  const tiles = buildTiles(pools);
  tiles.forEach((tile) => server.set(`poolCatalog/${tile.id}`, tile));
  server.set('poolCatalog/current', { tiles: tiles.map(computeTileBounds), credits: ['Test City, CC0'] });
}

function showPoolMap(app: TestApp): Promise<void> {
  return app.navigate('Tabs', { screen: 'Community', params: { section: 'pools' } });
}

async function openPoolMap(options?: RenderAppOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await showPoolMap(app);
  return app;
}

async function openWithImportedPools(): Promise<TestApp> {
  setPosition(AMSTERDAM);
  const app = await openPoolMap({
    prepare: ({ server }) => publishPools(server, buildPoolGrid(300, AMSTERDAM)),
  });
  await screen.findByText('Grid pool 0');
  return app;
}

async function typeTown(query: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Search for a town'), query);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission('granted');
  setPosition(VIENNA);
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ downloadAsync: async () => ({ localUri: 'file:///towns.tsv' }) } as never);
  globalThis.fetch = jest.fn(async () => ({ ok: true, text: async () => TOWNS_FILE })) as never;
});

describe('with a position', () => {
  test('asks for permission on the first visit', async () => {
    setPermission('undetermined');
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: true } as never);

    await openPoolMap();

    expect(await screen.findByText('Nearest to you')).toBeOnTheScreen();
  });

  test('shows the name, address and distance of a pressed pin', async () => {
    await openPoolMap();

    fireEvent.press(await screen.findByLabelText('Pin: Amalienbad, 110 m'));

    expect(screen.getByRole('heading', { name: 'Amalienbad' })).toBeOnTheScreen();
    expect(screen.getByText('Reumannplatz 23, Vienna')).toBeOnTheScreen();
    expect(screen.getByText('110 m away')).toBeOnTheScreen();
  });

  test('opens directions with the destination alone', async () => {
    await openPoolMap();

    fireEvent.press(await screen.findByLabelText('Directions to Amalienbad'));

    expect(openURL).toHaveBeenCalledWith('https://maps.apple.com/?daddr=48.17428,16.37897');
  });

  test('names the nearest pool when none is within 50 km', async () => {
    setPosition({ lat: 47.07, lng: 15.44 });

    await openPoolMap();

    expect(await screen.findByText('No pools within 50 km yet')).toBeOnTheScreen();
    expect(screen.getByText(/The nearest one we know is Hietzinger Bad, 138 km away/)).toBeOnTheScreen();
  });

  test('does not load the town list', async () => {
    await openPoolMap();
    await screen.findByText('Nearest to you');

    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('imported pools', () => {
  test('remain after an offline relaunch', async () => {
    const app = await openWithImportedPools();

    await app.setOnline(false);
    await app.relaunch();
    await showPoolMap(app);

    expect(await screen.findByText('Grid pool 0')).toBeOnTheScreen();
  });

  test('are not downloaded again while the catalog is unchanged', async () => {
    const app = await openWithImportedPools();
    const fetchDocument = jest.spyOn(app.services.backend, 'fetchDocument');

    await app.relaunch();
    await showPoolMap(app);
    await screen.findByText('Grid pool 0');

    expect(fetchDocument).not.toHaveBeenCalledWith(expect.stringContaining('poolCatalog/'));
  });

  test('follow a new import while the map is open', async () => {
    const { server } = await openWithImportedPools();

    publishPools(server, [{ placeId: 'new', name: 'New Lido', address: '', ...AMSTERDAM }]);

    expect(await screen.findByText('New Lido')).toBeOnTheScreen();
    expect(screen.queryByText('Grid pool 0')).toBeNull();
  });

  test('are credited beside the town list', async () => {
    await openWithImportedPools();

    fireEvent.press(screen.getByLabelText('Data sources'));

    expect(screen.getByText('Test City, CC0')).toBeOnTheScreen();
    expect(screen.getByText(/GeoNames/)).toBeOnTheScreen();
  });
});

describe('without a position', () => {
  beforeEach(() => setPermission('denied'));

  test('lists the pools near a typed town', async () => {
    await openPoolMap();

    await typeTown('vien');
    fireEvent.press(await screen.findByText('Austria'));

    expect(await screen.findByText('Nearest to Vienna')).toBeOnTheScreen();
  });

  test('remembers the town', async () => {
    const app = await openPoolMap();
    await typeTown('koln');
    fireEvent.press(await screen.findByText('Köln'));

    await app.relaunch();
    await showPoolMap(app);

    expect(await screen.findByText('Nearest to Köln')).toBeOnTheScreen();
  });

  test('says when no town matches', async () => {
    await openPoolMap();

    await typeTown('zzz');

    expect(await screen.findByText('No town found')).toBeOnTheScreen();
  });

  test('opens the settings when the system no longer asks', async () => {
    const { services } = await openPoolMap();

    fireEvent.press(await screen.findByLabelText('Turn on location'));

    await waitFor(() => expect(services.openSettings).toHaveBeenCalled());
  });

  test('finds the position on return from the settings', async () => {
    await openPoolMap();
    await screen.findByText('Where do you swim?');

    act(() => focusManager.setFocused(false));
    setPermission('granted');
    act(() => focusManager.setFocused(true));

    expect(await screen.findByText('Nearest to you')).toBeOnTheScreen();
  });

  test('explains a position that is allowed but unavailable', async () => {
    setPermission('granted');
    jest
      .mocked(Location.getCurrentPositionAsync)
      .mockRejectedValue(new Error('Location services are disabled'));

    await openPoolMap();

    expect(await screen.findByText('We can’t find you')).toBeOnTheScreen();
  });
});

test.each([
  [994, '990 m'],
  [996, '1.0 km'],
  [9960, '10 km'],
  [1_234_000, '1,234 km'],
])('formats %i metres as %s', (distanceMeters, expectedText) => {
  expect(formatDistance(distanceMeters)).toBe(expectedText);
});

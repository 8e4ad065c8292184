import { fireEvent, render, screen } from '@testing-library/react-native';
import { PhonePoolMap } from '@/services/pool-map/PhonePoolMap';
import type { PoolMapProps } from '@/services/pool-map/poolMap';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');

  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View, PROVIDER_GOOGLE: 'google' };
});

const props: PoolMapProps = {
  camera: { center: { lat: 60, lng: 10 }, radiusMeters: 5566 },
  userPosition: null,
  pins: [{ id: 'lido', lat: 60.01, lng: 10.02, caption: '1.6 km', accessibilityLabel: 'Lido' }],
  selectedPinId: null,
  onPinPress: jest.fn(),
  onCenterChange: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  render(<PhonePoolMap {...props} />);
});

test('uses the Google provider', () => {
  expect(screen.getByTestId('map').props.provider).toBe('google');
});

test('starts on a region that contains the circle of the camera', () => {
  expect(screen.getByTestId('map').props.initialRegion).toEqual({
    latitude: 60,
    longitude: 10,
    latitudeDelta: expect.closeTo(0.1),
    longitudeDelta: expect.closeTo(0.2),
  });
});

test('places a marker at each pin', () => {
  expect(screen.getByLabelText('Lido').props.coordinate).toEqual({ latitude: 60.01, longitude: 10.02 });
});

test('reports a pressed marker', () => {
  fireEvent.press(screen.getByLabelText('Lido'));

  expect(props.onPinPress).toHaveBeenCalledWith('lido');
});

test('reports the centre after a movement', () => {
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', { latitude: 61, longitude: 11 });

  expect(props.onCenterChange).toHaveBeenCalledWith({ lat: 61, lng: 11 });
});

test('applies a new camera once the map is ready', () => {
  screen.rerender(<PhonePoolMap {...props} camera={{ center: { lat: 61, lng: 11 }, radiusMeters: 1000 }} />);
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(mockAnimateToRegion).toHaveBeenCalledWith(
    expect.objectContaining({ latitude: 61 }),
    expect.any(Number),
  );
});

test('does not move when only the selection changes', () => {
  fireEvent(screen.getByTestId('map'), 'mapReady');
  mockAnimateToRegion.mockClear();

  screen.rerender(<PhonePoolMap {...props} selectedPinId="lido" />);

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

import '@/app/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, ScrollView } from 'react-native';
import { ConfirmDialog, SegmentedControl } from '@/design-system';

const OPTIONS = [
  { value: 'feed', label: 'Feed' },
  { value: 'agenda', label: 'Agenda' },
];

test('scrolls to the initially selected segment once it is laid out', () => {
  render(<SegmentedControl options={OPTIONS} value="agenda" onChange={jest.fn()} />);

  fireEvent(screen.getByRole('tab', { name: 'Agenda' }), 'layout', { nativeEvent: { layout: { x: 400 } } });

  expect(screen.UNSAFE_getByType(ScrollView).instance.scrollTo).toHaveBeenLastCalledWith({ x: 280 });
});

test('lets a dialog open in landscape', () => {
  render(
    <ConfirmDialog
      isVisible
      title="Delete?"
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />,
  );

  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});

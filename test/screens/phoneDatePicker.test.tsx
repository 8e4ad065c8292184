import '@/app/i18n';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { DatePickerProps } from '@/services/date-picker/datePicker';
import { PhoneDatePicker } from '@/services/date-picker/PhoneDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props: object) =>
    require('react').createElement('DateTimePicker', { ...props, testID: 'native-picker' }),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date(2024, 8, 12);
const openAndroidDialog = jest.mocked(DateTimePickerAndroid.open);

function buildProps(): DatePickerProps {
  return { mode: 'date', label: 'Birth date', value: new Date(), onConfirm: jest.fn(), onCancel: jest.fn() };
}

describe('on iOS', () => {
  test('confirms the selected date on Done only', () => {
    const props = buildProps();
    render(<PhoneDatePicker {...props} />);
    fireEvent(screen.getByTestId('native-picker'), 'valueChange', {}, SELECTED_DATE);
    expect(props.onConfirm).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    openAndroidDialog.mockClear();
  });

  test("confirms the dialog's date", () => {
    const props = buildProps();
    render(<PhoneDatePicker {...props} />);

    openAndroidDialog.mock.calls[0][0].onValueChange!(
      { nativeEvent: { timestamp: 0, utcOffset: 0 } },
      SELECTED_DATE,
    );

    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test('does not reopen the dialog on a re-render', () => {
    render(<PhoneDatePicker {...buildProps()} />);

    screen.rerender(<PhoneDatePicker {...buildProps()} />);

    expect(openAndroidDialog).toHaveBeenCalledTimes(1);
  });
});

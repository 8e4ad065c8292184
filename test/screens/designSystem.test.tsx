import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, QueryView, Text, TextField } from '@/design-system';
import '@/app/i18n';

describe('Button', () => {
  test('stays pressable while muted', () => {
    const onPress = jest.fn();
    render(<Button label="Submit" isMuted onPress={onPress} />);

    fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('is disabled while loading', () => {
    render(<Button label="Submit" isLoading onPress={jest.fn()} />);

    expect(screen.getByRole('button')).toBeDisabled();
  });
});

describe('TextField', () => {
  test('reveals a password on "Show password"', () => {
    render(<TextField label="Password" secureTextEntry />);

    fireEvent.press(screen.getByLabelText('Show password'));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('counts characters beyond characterLimit', () => {
    render(<TextField label="Note" value="abcdef" characterLimit={5} />);

    expect(screen.getByText('6/5')).toBeOnTheScreen();
  });

  test('announces its error as an alert', () => {
    render(<TextField label="Name" error="Enter a name." />);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });
});

describe('QueryView', () => {
  function renderQueryView(data: string | undefined, isError: boolean, refetch = jest.fn()) {
    render(
      <QueryView query={{ data, isError, refetch }} skeleton={null}>
        {(text) => <Text>{text}</Text>}
      </QueryView>,
    );
  }

  test('announces loading until data arrives', () => {
    renderQueryView(undefined, false);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('prefers cached data to an error', () => {
    renderQueryView('Cached', true);

    expect(screen.getByText('Cached')).toBeOnTheScreen();
  });

  test('refetches on "Try again"', () => {
    const refetch = jest.fn();
    renderQueryView(undefined, true, refetch);

    fireEvent.press(screen.getByText('Try again'));

    expect(refetch).toHaveBeenCalledTimes(1);
  });
});

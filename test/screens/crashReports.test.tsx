import '@/app/i18n';
import * as Sentry from '@sentry/react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { ErrorBoundary } from '@/app/ErrorBoundary';
import { createSentryCrashReporter } from '@/services/crash-reporter/createSentryCrashReporter';
import { removePersonalData } from '@/services/crash-reporter/removePersonalData';
import { createFakeCrashReporter } from '../fakes/createFakeCrashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

describe('ErrorBoundary', () => {
  const renderError = new Error('Render failed');

  function FailingComponent(): never {
    throw renderError;
  }

  function renderFailure() {
    const crashReporter = createFakeCrashReporter();
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    render(
      <ErrorBoundary crashReporter={crashReporter}>
        <FailingComponent />
      </ErrorBoundary>,
    );
    consoleError.mockRestore();
    return crashReporter;
  }

  test('reports a render error', () => {
    expect(renderFailure().reportedErrors).toEqual([renderError]);
  });

  test('reloads the app on restart', () => {
    renderFailure();

    fireEvent.press(screen.getByRole('button', { name: 'Restart Paddlekin' }));

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});

describe('Sentry reports', () => {
  const stacktrace = { frames: [{ filename: 'app:///index.bundle', function: 'saveChild', lineno: 1 }] };
  const event: Sentry.ErrorEvent = {
    type: undefined,
    message: 'Mila is afraid of the water',
    user: { email: 'sanne@example.com' },
    request: { url: 'https://media.example.com/photo.jpg' },
    extra: { childName: 'Mila' },
    breadcrumbs: [{ data: { url: 'https://media.example.com/photo.jpg' } }],
    contexts: { device: { name: 'Sanne’s phone', model: 'Pixel 9' } },
    exception: { values: [{ type: 'TypeError', value: 'Failed query, params: Mila', stacktrace }] },
  };

  test('hold no email, child name, message text or media URL', () => {
    expect(JSON.stringify(removePersonalData(event))).not.toMatch(/mila|sanne|afraid|example\.com/i);
  });

  test('keep the error type and the stack trace', () => {
    expect(removePersonalData(event).exception?.values).toMatchObject([{ type: 'TypeError', stacktrace }]);
  });

  test('pass through the filter, with breadcrumbs off', () => {
    createSentryCrashReporter('https://key@127.0.0.1/1');

    expect(Sentry.init).toHaveBeenCalledWith(
      expect.objectContaining({ beforeSend: removePersonalData, maxBreadcrumbs: 0, sendDefaultPii: false }),
    );
  });
});

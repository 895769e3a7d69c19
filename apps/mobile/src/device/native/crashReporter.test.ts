import { init } from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

function getSentryOptions() {
  createCrashReporter('https://key@sentry.example/1');
  return init.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test.each([undefined, ''])('does not start Sentry when the DSN is %j', (dsn) => {
  createCrashReporter(dsn);

  expect(init).not.toHaveBeenCalled();
});

test('records no breadcrumbs', () => {
  expect(getSentryOptions().maxBreadcrumbs).toBe(0);
});

test('removes user data from an event', () => {
  const event = getSentryOptions().beforeSend({
    message: 'secret note',
    breadcrumbs: [{ data: { url: '/cities?lat=secret' } }],
    request: { headers: { Authorization: 'Bearer secret' } },
    extra: { __serialized__: { password: 'secret' } },
    user: { email: 'secret@example.com' },
    exception: { values: [{ type: 'TypeError', value: 'Invalid URL: secret' }] },
  });

  expect(JSON.stringify(event)).not.toContain('secret');
});

test('keeps the type, the stack trace and an engine message', () => {
  const exception = {
    values: [
      {
        type: 'TypeError',
        value: "Cannot read property 'name' of undefined",
        stacktrace: { frames: [{ function: 'GroupCard' }] },
      },
    ],
  };

  expect(getSentryOptions().beforeSend({ exception })).toEqual({ exception });
});

import { admitResetRequest, resetCodeSchema } from '@domain/passwordReset';
import fc from 'fast-check';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

test.each([' 123 456 ', '123-456', '123\u00a0456\n'])('reads the pasted code %j as 123456', (code) => {
  expect(resetCodeSchema.parse(code)).toBe('123456');
});

test.each(['', '12345', '1234567', '12345a'])('rejects the code %j', (code) => {
  expect(resetCodeSchema.safeParse(code).success).toBe(false);
});

test('refuses a fourth request within 15 minutes', () => {
  expect(admitResetRequest([0, 1, 2], 15 * MINUTE_MS - 1)).toBeNull();
});

test('admits a fourth request 15 minutes after the first', () => {
  expect(admitResetRequest([0, 1, 2], 15 * MINUTE_MS)).toEqual([0, 1, 2, 15 * MINUTE_MS]);
});

test('admits at most 8 requests in a day', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(DAY_MS - 1), { maxLength: 60, size: 'max' }), (attemptTimesMs) => {
      const admittedTimesMs = attemptTimesMs
        .sort((first, second) => first - second)
        .reduce<number[]>((times, nowMs) => admitResetRequest(times, nowMs) ?? times, []);

      expect(admittedTimesMs.length).toBeLessThanOrEqual(8);
    }),
  );
});

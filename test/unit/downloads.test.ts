import {
  buildDownloadPath,
  getCertificateSource,
  getParentDirectory,
  hasSpaceFor,
  RESERVED_DISK_BYTES,
  splitFileSize,
} from '@domain/downloads';
import fc from 'fast-check';

const source = getCertificateSource({
  id: 'diploma',
  childId: 'zoe',
  title: 'Zoë’s diploma',
  mediaId: 'users/sam/children/zoe/diploma/first.pdf',
  sizeBytes: 1000,
  createdAt: 0,
});

test('stores a certificate in its child’s directory', () => {
  expect(buildDownloadPath('sam', source)).toMatch(/^sam\/children\/zoe\//);
});

test('names the file after the title', () => {
  expect(buildDownloadPath('sam', source)).toMatch(/\/Zoes-diploma\.pdf$/);
});

test('builds a path that needs no escaping from any title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300 }), (title) => {
      const path = buildDownloadPath('sam', { ...source, title });

      expect(path).toMatch(/^sam\/children\/zoe\/downloads\/[\w-]+\/[\w-]{1,60}\.pdf$/);
    }),
  );
});

test('gives each version a directory of its own', () => {
  const newVersion = { ...source, mediaId: source.mediaId.replace('first', 'second') };

  expect(getParentDirectory(buildDownloadPath('sam', newVersion))).not.toBe(
    getParentDirectory(buildDownloadPath('sam', source)),
  );
});

test.each([
  [RESERVED_DISK_BYTES + 500, true],
  [RESERVED_DISK_BYTES + 499, false],
])('with %i bytes available, 500 bytes fit: %s', (availableBytes, expected) => {
  expect(hasSpaceFor(500, availableBytes)).toBe(expected);
});

test.each([
  [1, 1, 'kilobytes'],
  [999_000, 999, 'kilobytes'],
  [999_001, 1, 'megabytes'],
  [4_250_001, 4.3, 'megabytes'],
  [42_400_000, 42, 'megabytes'],
  [999_600_000, 1, 'gigabytes'],
])('shows %i bytes as %d %s', (sizeBytes, value, unit) => {
  expect(splitFileSize(sizeBytes)).toEqual({ value, unit });
});

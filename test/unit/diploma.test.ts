import PDFDocument from 'pdfkit';
import { findUnsupportedCharacters, renderDiploma } from '../../functions/src/final-test/diploma';
import { MARGIN } from '../../functions/src/final-test/diploma/layout';

const DETAILS = { childName: 'Zoë Łucja Nguyễn', passedAt: Date.parse('2027-03-01T23:30Z'), timeZone: 'UTC' };

/** Renders a diploma and returns each text with the x at which it starts. */
async function renderTexts(overrides: Partial<typeof DETAILS> = {}): Promise<Map<string, number>> {
  const textSpy = jest.spyOn(PDFDocument.prototype, 'text');
  await renderDiploma({ ...DETAILS, ...overrides });
  return new Map(textSpy.mock.calls.map(([text, x]) => [text, Number(x)]));
}

afterEach(() => jest.restoreAllMocks());

test.each(['Zoë Łucja Nguyễn', 'Αλέξανδρος', 'Мила', 'आरव', 'Siobhán O’Neill-Ọláyíwọlá'])(
  'supports every character of %s',
  (name) => {
    expect(findUnsupportedCharacters(name)).toEqual([]);
  },
);

test.each([
  ['Mia 李李', ['李']],
  ['ليلى', ['ل', 'ي', 'ى']],
  ['Mia 🐟', ['🐟']],
  ['Mia\u202e', ['\u202e']],
])('lists the distinct unsupported characters of %s', (name, expected) => {
  expect(findUnsupportedCharacters(name)).toEqual(expected);
});

test('renders a PDF of one page', async () => {
  const source = (await renderDiploma(DETAILS)).toString('latin1');

  expect(source.match(/\/Type \/Page\n/g)).toHaveLength(1);
});

test('prints the name with its accents', async () => {
  expect((await renderTexts()).has('Zoë Łucja Nguyễn')).toBe(true);
});

test('keeps the widest allowed name inside the margins', async () => {
  const childName = 'W'.repeat(60);

  const nameX = (await renderTexts({ childName })).get(childName);

  expect(nameX).toBeGreaterThan(MARGIN);
});

test('prints the date in the time zone of the family', async () => {
  expect((await renderTexts({ timeZone: 'Europe/Amsterdam' })).has('2 March 2027')).toBe(true);
});

test('makes no claim of safety', async () => {
  const texts = [...(await renderTexts()).keys()];

  expect(texts.join(' ')).not.toMatch(/safe|proof/i);
});

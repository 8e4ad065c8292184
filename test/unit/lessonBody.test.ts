import { parseLessonBody } from '@domain/lessonBody';
import fc from 'fast-check';

test('splits a lesson into its sections', () => {
  const body = parseLessonBody(
    'Begin here.\n\n## Steps\n\n1. **Sit down.** Hold on.\n2. **Pour.** Smile.\n\n' +
      '## If it goes wrong\n\nPause.\n\nTry again.\n\n## Safety\n\nStay close.\n',
  );

  expect(body).toEqual({
    introduction: 'Begin here.',
    steps: [
      { title: 'Sit down', text: 'Hold on.' },
      { title: 'Pour', text: 'Smile.' },
    ],
    troubleshooting: 'Pause.\n\nTry again.',
    safetyNote: 'Stay close.',
    extraSections: [],
  });
});

test('joins the wrapped lines of a paragraph', () => {
  expect(parseLessonBody('One line\nand the next.').introduction).toBe('One line and the next.');
});

test('returns inline Markdown as plain text without escaping it', () => {
  const { introduction } = parseLessonBody('Say *"ready"* & **go** at `<30°C`, 2 \\* 3 times.');

  expect(introduction).toBe('Say "ready" & go at <30°C, 2 * 3 times.');
});

test('keeps the address of a link', () => {
  const { introduction } = parseLessonBody('See [the flags](https://example.com/flags).');

  expect(introduction).toBe('See the flags (https://example.com/flags).');
});

test.each(['## safety', '### Safety:', '# SAFETY', '## **Safety**'])(
  'recognises the heading %s',
  (heading) => {
    expect(parseLessonBody(`${heading}\n\nStay close.`).safetyNote).toBe('Stay close.');
  },
);

test.each(['**Sit.** Hold on.', '**Sit**. Hold on.', '**Sit:** Hold on.', '**Sit** - Hold on.'])(
  'separates the title from the text in %s',
  (step) => {
    expect(parseLessonBody(`## Steps\n\n1. ${step}`).steps).toEqual([{ title: 'Sit', text: 'Hold on.' }]);
  },
);

test('returns an unknown section as an extra section', () => {
  const { extraSections } = parseLessonBody('## You need\n\n- A cup\n- A towel');

  expect(extraSections).toEqual([{ title: 'You need', text: '• A cup\n• A towel' }]);
});

test('appends a paragraph that follows a step to that step', () => {
  const { steps } = parseLessonBody(
    '## Steps\n\n1. **Sit.** Hold on.\n\nTake your time.\n\n2. **Pour.** Smile.',
  );

  expect(steps.map((step) => step.text)).toEqual(['Hold on.\n\nTake your time.', 'Smile.']);
});

test('keeps every word, whatever the arrangement of blocks', () => {
  const blockTemplates = [
    'WORD',
    '# WORD',
    '## WORD',
    '### WORD',
    '## Steps\n\nWORD',
    '## Safety\n\nWORD',
    '## If it goes wrong\n\nWORD',
    '1. **WORD.** WORD',
    '1. WORD\n   - WORD',
    '- WORD',
    '> WORD',
    '```\nWORD\n```',
    '| WORD |\n|-|\n| WORD |',
    '<p>WORD</p>',
  ];

  fc.assert(
    fc.property(fc.array(fc.constantFrom(...blockTemplates), { maxLength: 12 }), (blocks) => {
      const words: string[] = [];
      const markdown = blocks.join('\n\n').replace(/WORD/g, () => {
        words.push(`word${words.length}x`);
        return words[words.length - 1];
      });

      const parsedText = JSON.stringify(parseLessonBody(markdown));

      expect(words.filter((word) => !parsedText.includes(word))).toEqual([]);
    }),
  );
});

import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';

export interface LessonSection {
  title: string;
  text: string;
}

/** All text is plain, with paragraphs separated by a blank line. An absent part is empty. */
export interface LessonBody {
  introduction: string;
  steps: LessonSection[];
  troubleshooting: string;
  safetyNote: string;
  extraSections: LessonSection[];
}

export const SECTION_HEADINGS = {
  steps: 'Steps',
  troubleshooting: 'If it goes wrong',
  safetyNote: 'Safety',
} as const;

type StandardSection = keyof typeof SECTION_HEADINGS;

interface TokenSection {
  kind: StandardSection | 'introduction' | 'extra';
  title: string;
  tokens: MarkedToken[];
}

const SECTION_HEADING_DEPTH = 2;

/** Without extensions, marked produces only its built-in token types. */
function narrowTokens(tokens: Token[] = []): MarkedToken[] {
  return tokens as MarkedToken[];
}

function joinParagraphs(paragraphs: string[]): string {
  return paragraphs.filter((paragraph) => paragraph !== '').join('\n\n');
}

function renderInlineToken(token: MarkedToken): string {
  switch (token.type) {
    case 'br':
      return '\n';
    case 'strong':
    case 'em':
    case 'del':
      return narrowTokens(token.tokens).map(renderInlineToken).join('');
    case 'link': {
      const label = renderInlineTokens(token.tokens);
      return token.href.endsWith(label) ? label : `${label} (${token.href})`;
    }
    default:
      return ('text' in token ? token.text : token.raw).replace(/\s+/g, ' ');
  }
}

function renderInlineTokens(tokens?: Token[]): string {
  return narrowTokens(tokens).map(renderInlineToken).join('').trim();
}

function renderList(list: Tokens.List): string {
  const renderItem = (item: Tokens.ListItem, index: number): string =>
    `${list.ordered ? `${Number(list.start) + index}.` : '•'} ${renderBlocks(item.tokens)}`;
  return list.items.map(renderItem).join('\n');
}

function renderBlock(token: MarkedToken): string {
  switch (token.type) {
    case 'space':
    case 'hr':
      return '';
    case 'paragraph':
    case 'heading':
    case 'text':
      return renderInlineTokens(token.tokens);
    case 'blockquote':
      return renderBlocks(token.tokens);
    case 'list':
      return renderList(token);
    case 'table':
      return [token.header, ...token.rows]
        .map((row) => row.map((cell) => renderInlineTokens(cell.tokens)).join(' · '))
        .join('\n');
    default:
      return ('text' in token ? token.text : token.raw).trim();
  }
}

function renderBlocks(tokens: Token[]): string {
  return joinParagraphs(narrowTokens(tokens).map(renderBlock));
}

function stripTrailingPunctuation(title: string): string {
  return title.replace(/[.:]$/, '');
}

function findStandardSection(title: string): StandardSection | undefined {
  const normalizedTitle = stripTrailingPunctuation(title).toLowerCase();
  return (Object.keys(SECTION_HEADINGS) as StandardSection[]).find(
    (kind) => SECTION_HEADINGS[kind].toLowerCase() === normalizedTitle,
  );
}

/** A standard heading starts a section at any depth; another heading does so only at depth 2. */
function splitSections(tokens: MarkedToken[]): TokenSection[] {
  let currentSection: TokenSection = { kind: 'introduction', title: '', tokens: [] };
  const sections = [currentSection];
  for (const token of tokens) {
    const title = token.type === 'heading' ? renderBlock(token) : '';
    const kind = findStandardSection(title);
    if (kind || (token.type === 'heading' && token.depth === SECTION_HEADING_DEPTH)) {
      currentSection = { kind: kind ?? 'extra', title, tokens: [] };
      sections.push(currentSection);
    } else {
      currentSection.tokens.push(token);
    }
  }
  return sections;
}

/** The step's title is its leading bold text, or empty when it has none. */
function parseStep(item: Tokens.ListItem): LessonSection {
  const [firstBlock, ...otherBlocks] = narrowTokens(item.tokens);
  const isParagraph = firstBlock?.type === 'text' || firstBlock?.type === 'paragraph';
  const [firstInline, ...otherInlines] = isParagraph ? narrowTokens(firstBlock.tokens) : [];
  if (firstInline?.type !== 'strong') return { title: '', text: renderBlocks(item.tokens) };

  const firstParagraph = renderInlineTokens(otherInlines).replace(/^[.:–—-]\s+/, '');
  return {
    title: stripTrailingPunctuation(renderInlineTokens(firstInline.tokens)),
    text: joinParagraphs([firstParagraph, renderBlocks(otherBlocks)]),
  };
}

/** Text before the first step is the preamble; text after a step continues that step. */
function parseSteps(tokens: MarkedToken[]): { preamble: string; steps: LessonSection[] } {
  const preambleParagraphs: string[] = [];
  const steps: LessonSection[] = [];
  for (const token of tokens) {
    const lastStep = steps[steps.length - 1];
    if (token.type === 'list' && (token.ordered || !lastStep)) steps.push(...token.items.map(parseStep));
    else if (lastStep) lastStep.text = joinParagraphs([lastStep.text, renderBlock(token)]);
    else preambleParagraphs.push(renderBlock(token));
  }
  return { preamble: joinParagraphs(preambleParagraphs), steps };
}

export function parseLessonBody(bodyMarkdown: string): LessonBody {
  const sections = splitSections(narrowTokens(Lexer.lex(bodyMarkdown)));
  const getTokens = (kind: TokenSection['kind']): MarkedToken[] =>
    sections.filter((section) => section.kind === kind).flatMap((section) => section.tokens);
  const { preamble, steps } = parseSteps(getTokens('steps'));

  return {
    introduction: joinParagraphs([renderBlocks(getTokens('introduction')), preamble]),
    steps,
    troubleshooting: renderBlocks(getTokens('troubleshooting')),
    safetyNote: renderBlocks(getTokens('safetyNote')),
    extraSections: sections
      .filter((section) => section.kind === 'extra')
      .map(({ title, tokens }) => ({ title, text: renderBlocks(tokens) })),
  };
}

import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'yaml';
import type * as z from 'zod';
import { ContentError, getErrorMessage, type ContentProblem } from './ContentError';

const utf8Decoder = new TextDecoder('utf-8', { fatal: true });

/** Line ends and accents are normalised, so that the catalog version does not depend on the editor. */
export async function readTextFile(directory: string, file: string): Promise<string> {
  try {
    const text = utf8Decoder.decode(await readFile(path.join(directory, file)));
    return text.replace(/\r\n?/g, '\n').normalize('NFC');
  } catch (error) {
    throw new ContentError([{ file, message: `cannot be read as UTF-8 text (${getErrorMessage(error)})` }]);
  }
}

export function parseYaml(file: string, text: string): unknown {
  try {
    return parse(text);
  } catch (error) {
    // The message names the line and column, and then quotes the source over several lines.
    const [summary] = getErrorMessage(error).split(':\n');
    throw new ContentError([{ file, message: `invalid YAML: ${summary}` }]);
  }
}

/** Formats `[1, 'price', 'amount']` as `entry 2, price.amount`. */
export function formatField(fieldPath: PropertyKey[]): string {
  const entries = fieldPath.filter((key) => typeof key === 'number').map((index) => `entry ${index + 1}`);
  const keys = fieldPath.filter((key) => typeof key === 'string').join('.');
  return [...entries, keys].filter((part) => part !== '').join(', ');
}

function describeIssue(file: string, issue: z.core.$ZodIssue): ContentProblem[] {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => ({
      file,
      field: formatField([...issue.path, key]),
      message: 'is not a known field',
    }));
  }
  const field = formatField(issue.path);
  if (issue.input === undefined || issue.input === null) return [{ file, field, message: 'needs a value' }];
  const value = typeof issue.input === 'object' ? '' : ` (value: ${JSON.stringify(issue.input)})`;
  return [{ file, field, message: `${issue.message}${value}` }];
}

export function validateData<Data>(file: string, schema: z.ZodType<Data>, data: unknown): Data {
  const result = schema.safeParse(data, { reportInput: true });
  if (result.success) return result.data;
  throw new ContentError(result.error.issues.flatMap((issue) => describeIssue(file, issue)));
}

/** A file that holds only comments is an empty list. */
export async function readYamlList<Entry>(
  directory: string,
  file: string,
  schema: z.ZodType<Entry[]>,
): Promise<Entry[]> {
  return validateData(file, schema, parseYaml(file, await readTextFile(directory, file)) ?? []);
}

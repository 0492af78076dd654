import {
  isLiteralElement,
  isPluralElement,
  isPoundElement,
  isSelectElement,
  isTagElement,
  parse,
  type MessageFormatElement,
} from '@formatjs/icu-messageformat-parser';
import { readFileSync } from 'node:fs';
import { equals, uniq } from 'ramda';
import ts from 'typescript';

export const CATALOGUES = 'src/modules/format/catalogues';

const namesIn = (elements: readonly MessageFormatElement[]): string[] =>
  elements.flatMap((element) => {
    if (isLiteralElement(element) || isPoundElement(element)) return [];
    if (isTagElement(element)) return namesIn(element.children);
    const options = isPluralElement(element) || isSelectElement(element) ? Object.values(element.options) : [];
    const cases = isSelectElement(element)
      ? Object.keys(element.options).map((name) => `${element.value}=${name}`)
      : [];
    return [element.value, ...cases, ...options.flatMap(({ value }) => namesIn(value))];
  });

/** Sorted. Throws for a message that is no valid ICU. */
export const argumentsAndCasesOf = (message: string): string[] => uniq(namesIn(parse(message))).sort();

const argumentsOf = (message: string) => argumentsAndCasesOf(message).filter((name) => !name.includes('='));

function messageOf(call: ts.CallExpression): string {
  const [message, values] = call.arguments;
  const fail = (fault: string): never => {
    throw new Error(`${call.getSourceFile().fileName}: ${fault}: ${call.getText()}`);
  };
  if (!ts.isStringLiteral(message)) return fail('A message is one literal');
  if (!ts.findAncestor(call, ts.isFunctionLike)) return fail('The language is not known yet when a module loads');
  if (values && !ts.isObjectLiteralExpression(values)) return fail('Name each argument');
  const given = (values?.properties ?? []).map(({ name }) => name?.getText()).sort();
  return equals(given, argumentsOf(message.text)) ? message.text : fail('The arguments differ from the message’s');
}

/** The messages of every call to `t` and `rich`. Throws for a call that is wrong. */
export function messagesIn(path: string, source = readFileSync(path, 'utf8')): string[] {
  const messages: string[] = [];
  function visit(node: ts.Node): void {
    if (ts.isCallExpression(node) && ['t', 'rich'].includes(node.expression.getText())) messages.push(messageOf(node));
    ts.forEachChild(node, visit);
  }
  visit(ts.createSourceFile(path, source, ts.ScriptTarget.Latest, true));
  return messages;
}

export const extractMessages = (): string[] =>
  uniq(ts.sys.readDirectory('src', ['.ts', '.tsx'], ['**/*.test.*']).flatMap((path) => messagesIn(path))).sort();

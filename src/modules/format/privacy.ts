export interface Paragraph {
  readonly isBullet: boolean;
  /** Plain and bold in turn, starting with plain. */
  readonly parts: readonly string[];
}

/** The policy uses no Markdown but its title, paragraphs, bullets and bold. */
export const paragraphsOf = (markdown: string): Paragraph[] =>
  markdown
    .split(/\n\s*\n|\n(?=- )/)
    .map((block) => block.replace(/\s+/g, ' ').trim())
    .filter((block) => block !== '' && !block.startsWith('#'))
    .map((block) => ({ isBullet: block.startsWith('- '), parts: block.replace(/^- /, '').split('**') }));

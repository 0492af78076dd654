import { sum } from 'ramda';
import type { Sentences } from './sentences';

const EXAMPLES = 3;

const MONTH =
  /\b(Jan(uary)?|Feb(ruary)?|Mar(ch)?|Apr(il)?|May|June?|July?|Aug(ust)?|Sep(t|tember)?|Oct(ober)?|Nov(ember)?|Dec(ember)?)\b/g;

const shapeOf = (text: string) =>
  text
    .replace(/\d+([:.,]\d+)*(st|nd|rd|th)?/g, '#')
    .replace(MONTH, 'MONTH')
    .replace(/MONTH #/g, 'MONTH')
    .replace(/\b\w{3,6}day\b(?<![Tt]oday|esterday)/g, 'DAY')
    .replace(/# s\/km/g, '#/km');

/** Gathers sentences by their shape, for someone to read. */
export class SentenceShapes {
  private readonly byPlace = new Map<string, Map<string, { count: number; examples: Map<string, string> }>>();

  /** `where` names the scene. Each example of a shape is from another runner. */
  add(sentences: Sentences, runner: string, where: string): void {
    for (const [place, text] of sentences.filter(([, each]) => each !== '')) {
      const shapes = this.byPlace.get(place) ?? new Map();
      const shape = shapes.get(shapeOf(text)) ?? { count: 0, examples: new Map() };
      shape.count++;
      if (shape.examples.size < EXAMPLES) shape.examples.set(runner, `${text}   (${runner}, ${where})`);
      this.byPlace.set(place, shapes.set(shapeOf(text), shape));
    }
  }

  print(): void {
    for (const [place, shapes] of this.byPlace) {
      const total = sum([...shapes.values()].map(({ count }) => count));
      console.log(`\n## ${place}`);
      for (const [shape, { count, examples }] of [...shapes].sort(([, a], [, b]) => b.count - a.count)) {
        console.log(`${((100 * count) / total).toFixed(1).padStart(5)} %  ${shape}`);
        for (const example of examples.values()) console.log(`           ${example}`);
      }
    }
  }
}

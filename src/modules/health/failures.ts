/** Health keeps its data encrypted while the phone is locked, and for a moment after. */
export const isPhoneLocked = (error: unknown): boolean => /Code=6\b/.test(String(error));

export const isBadAnchor = (error: unknown): boolean =>
  /Invalid base64 string|Error recreating HKQueryAnchor/.test(String(error));

/** Reads on past a failure, so that one bad run blocks no other, and then throws it. A locked phone stops at once. */
export async function readEach<T>(items: Iterable<T>, read: (item: T) => Promise<void>): Promise<void> {
  const failures: unknown[] = [];
  for (const item of items) {
    try {
      await read(item);
    } catch (error) {
      if (isPhoneLocked(error)) throw error;
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures[0];
}

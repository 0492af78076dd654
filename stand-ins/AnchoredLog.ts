const ANCHOR = /^anchor:(\d+)$/;

/** Objects of one type in store order, with their deletions. An anchor is a position in it. */
export class AnchoredLog<Item> {
  readonly items = new Map<string, Item>();
  private readonly log: ({ uuid: string; isDeletion: boolean } | null)[] = [];

  add(uuid: string, item: Item): void {
    this.items.set(uuid, item);
    this.log.push({ uuid, isDeletion: false });
  }

  delete(uuid: string): void {
    if (this.items.delete(uuid)) this.log.push({ uuid, isDeletion: true });
  }

  purgeDeletionRecords(): void {
    this.log.forEach((change, position) => change?.isDeletion && (this.log[position] = null));
  }

  /** The anchor passes what is not readable, too. */
  read(anchor: string | undefined, limit: number, isDenied: boolean, isReadable: (item: Item) => boolean = () => true) {
    if (anchor && !ANCHOR.test(anchor)) throw new Error(`[react-native-healthkit] Invalid base64 string: ${anchor}`);
    const added: [string, Item][] = [];
    const deletedSamples: { uuid: string }[] = [];
    let position = isDenied ? this.log.length : Number(anchor?.match(ANCHOR)?.[1] ?? 0);
    while (position < this.log.length && (limit <= 0 || added.length + deletedSamples.length < limit)) {
      const change = this.log[position++];
      const item = change && this.items.get(change.uuid);
      if (change?.isDeletion) deletedSamples.push({ uuid: change.uuid });
      else if (change && item && isReadable(item)) added.push([change.uuid, item]);
    }
    return { added, deletedSamples, newAnchor: `anchor:${position}` };
  }
}

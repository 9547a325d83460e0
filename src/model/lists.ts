/** The list without the item if it has it, and with it at the end if not. */
export function toggled<Item>(list: Item[], item: Item): Item[] {
  return list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
}

export function moved<Item>(list: Item[], from: number, to: number): Item[] {
  const result = [...list];
  result.splice(Math.max(0, to), 0, ...result.splice(from, 1));
  return result;
}

export function chunksOf<Item>(list: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(list.length / size) }, (_, chunk) =>
    list.slice(chunk * size, (chunk + 1) * size),
  );
}

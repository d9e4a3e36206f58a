const isObject = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

/** The first object with this id, however deep it lies in pages, try-ons or searches. */
export function findById(data: unknown, id: string): unknown {
  if (!isObject(data)) return undefined;
  if (data.id === id) return data;
  for (const child of Object.values(data)) {
    const found = findById(child, id);
    if (found) return found;
  }
  return undefined;
}

/** A copy in which every object with this id has the changes. */
export function changeById(data: unknown, id: string, changes: object): unknown {
  if (Array.isArray(data)) return data.map((child) => changeById(child, id, changes));
  if (!isObject(data)) return data;
  if (data.id === id) return { ...data, ...changes };
  return Object.fromEntries(Object.entries(data).map(([key, child]) => [key, changeById(child, id, changes)]));
}

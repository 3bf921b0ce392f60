import { useEffect, useState } from 'react';

import type { StoredItem } from '@/storage/items';

import { listContents, type Selection } from '../backUp';

/** Undefined while they are being listed, and null if storage fails. */
export function useContents(selection?: Selection): StoredItem[] | null | undefined {
  const [items, setItems] = useState<StoredItem[] | null>();
  useEffect(() => void listContents(selection).then(setItems, () => setItems(null)), [selection]);
  return items;
}

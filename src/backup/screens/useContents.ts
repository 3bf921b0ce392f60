import { useEffect, useState } from 'react';

import type { StoredItem } from '@/storage/items';

import { listContents, type SelectedItems } from '../backUp';

/** Undefined while they are being listed, and null if storage fails. */
export function useContents(selection?: SelectedItems): StoredItem[] | null | undefined {
  const [items, setItems] = useState<StoredItem[] | null>();
  useEffect(() => void listContents(selection).then(setItems, () => setItems(null)), [selection]);
  return items;
}

import { useState } from 'react';

type OptionalArray = readonly unknown[] | undefined;

/** Not zustand's `shallow`, which copies both arrays into maps: a search compares thousands. */
function areItemsEqual(first: OptionalArray, second: OptionalArray): boolean {
  if (first === second) return true;
  if (!first || first.length !== second?.length) return false;
  return first.every((item, index) => item === second[index]);
}

/** The previous render's array if `items` has the same members in the same order. */
export function useStableArray<Items extends OptionalArray>(items: Items): Items {
  const [previousItems, setPreviousItems] = useState(items);
  if (areItemsEqual(previousItems, items)) return previousItems;
  setPreviousItems(items);
  return items;
}

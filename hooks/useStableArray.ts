import { useShallow } from 'zustand/react/shallow';

/** The previous render's array if `items` has the same members in the same order. */
export function useStableArray<Items extends readonly unknown[] | undefined>(items: Items): Items {
  return useShallow((currentItems: Items) => currentItems)(items);
}

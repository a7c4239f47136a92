import { createContext, useContext, useEffect } from 'react';

/** A mounted view that decides where the toast appears. */
export type ToastAnchor = { kind: 'footer'; height: number } | { kind: 'sheet' };

/** Adds an anchor, and returns the function that removes it. null while the stores are unavailable. */
export const AddToastAnchorContext = createContext<((anchor: ToastAnchor) => () => void) | null>(null);

/** Keeps the toast above a footer of `height` points. null removes the anchor. */
export function useFooterAnchor(height: number | null): void {
  const addAnchor = useContext(AddToastAnchorContext);
  useEffect(
    () => (height === null ? undefined : addAnchor?.({ kind: 'footer', height })),
    [addAnchor, height],
  );
}

/** Hides the root view's error toast while the caller is mounted, so that the caller can show it instead. */
export function useSheetAnchor(): void {
  const addAnchor = useContext(AddToastAnchorContext);
  useEffect(() => addAnchor?.({ kind: 'sheet' }), [addAnchor]);
}

import { useRef } from 'react';

/**
 * For a form that closes without leaving its screen. The returned function ignores each call after the first,
 * unless that one rejected, so a tap on the closing form does not write again.
 */
export function useSingleSubmit(): (submit: () => Promise<unknown>) => Promise<void> {
  const isSubmittedRef = useRef(false);

  return async function submitOnce(submit) {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    try {
      await submit();
    } catch (error) {
      isSubmittedRef.current = false;
      throw error;
    }
  };
}

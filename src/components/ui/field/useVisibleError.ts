import { useState } from 'react';

import { useTypingSelector } from './typingStore';

export interface ErrorMessage {
  text: string;
  /** False when further typing could still make the field valid. */
  isImmediate: boolean;
}

/**
 * Returns the error text to show for a field. An error that is not immediate waits for a pause in
 * typing. Once shown it stays until `fieldText` changes, so typing elsewhere moves nothing.
 */
export function useVisibleError(
  fieldText: string,
  error: ErrorMessage | undefined,
): string | undefined {
  const isDeferred = useTypingSelector((state) => state.isTyping && error?.isImmediate === false);
  const [textWithError, setTextWithError] = useState<string | null>(null);

  const visibleError = !isDeferred || textWithError === fieldText ? error : undefined;
  const nextTextWithError = visibleError ? fieldText : null;
  if (nextTextWithError !== textWithError) setTextWithError(nextTextWithError);

  return visibleError?.text;
}

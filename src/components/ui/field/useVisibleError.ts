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
  const [reportedText, setReportedText] = useState<string | null>(null);

  const visibleError = !isDeferred || reportedText === fieldText ? error : undefined;
  const nextReportedText = visibleError ? fieldText : null;
  if (nextReportedText !== reportedText) setReportedText(nextReportedText);

  return visibleError?.text;
}

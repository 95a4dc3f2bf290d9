import { createContext, use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** False inside a screen that is mounted but not shown, such as another tab. */
export const ScreenVisibilityContext = createContext(true);

function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // VoiceOver interrupts its current speech unless the announcement is queued.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Has VoiceOver or TalkBack speak `message` when it appears or changes on the visible screen. */
export function useAnnouncement(message: string | undefined): void {
  const isScreenVisible = use(ScreenVisibilityContext);

  useEffect(() => {
    if (message && isScreenVisible) announceMessage(message);
  }, [message, isScreenVisible]);
}

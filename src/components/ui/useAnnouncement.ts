import { createContext, use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** False inside a screen that is mounted but not shown, such as another tab. */
export const ScreenVisibilityContext = createContext(true);

/** Has VoiceOver or TalkBack speak `message` when it appears or changes on the visible screen. */
export function useAnnouncement(message: string | undefined): void {
  const isScreenVisible = use(ScreenVisibilityContext);

  useEffect(() => {
    if (message && isScreenVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isScreenVisible]);
}

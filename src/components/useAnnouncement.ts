import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces message to screen readers on mount and on each change. An empty message is skipped. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

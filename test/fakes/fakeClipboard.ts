import type { ClipboardWriter } from '@/services/clipboard';

export interface FakeClipboard extends ClipboardWriter {
  text: string | null;
}

export function createFakeClipboard(): FakeClipboard {
  return {
    text: null,
    async writeText(text) {
      this.text = text;
      return true;
    },
  };
}

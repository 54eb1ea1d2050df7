import type { TextSharing } from '../core';

const copy = (text: string) => navigator.clipboard.writeText(text);

export const browserTextSharing: TextSharing = {
  copy,
  async share(text) {
    if (!navigator.share) {
      await copy(text);
      return 'copied';
    }
    try {
      await navigator.share({ text });
      return 'shared';
    } catch (error) {
      if (error instanceof Error && error.name === 'AbortError') {
        return 'cancelled';
      }
      throw error;
    }
  },
};

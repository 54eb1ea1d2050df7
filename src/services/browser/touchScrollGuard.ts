import type { TouchScrollGuard } from '../core';

export const browserTouchScrollGuard: TouchScrollGuard = {
  // A `touchmove` is cancelable only if a non-passive listener existed when the touch began.
  install(isBlocked) {
    function handleTouchMove(event: TouchEvent) {
      if (event.cancelable && isBlocked()) {
        event.preventDefault();
      }
    }
    document.addEventListener('touchmove', handleTouchMove, { passive: false });
    return () => document.removeEventListener('touchmove', handleTouchMove);
  },
};

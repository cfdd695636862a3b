import { LIGHT_COLORS } from '../constants/colors';
import { SHADOWS } from '../constants/layout';
import { FONT_FAMILIES } from '../constants/typography';

const TOAST_DURATION_MS = 3500;
let visibleToast;

export function showToast(message) {
  const toast = document.createElement('div');
  toast.setAttribute('role', 'alert');
  toast.dataset.testid = 'toast';
  toast.textContent = message;
  // At the top, because main buttons and sheets are at the bottom. The width clears the header's buttons.
  toast.style.cssText = `
    position: fixed; z-index: 10000; left: 50%; top: calc(16px + env(safe-area-inset-top));
    transform: translateX(-50%); width: max-content; max-width: clamp(190px, 100vw - 176px, 380px);
    padding: 11px 16px; border: 1px solid ${LIGHT_COLORS.muted}; border-radius: 22px;
    pointer-events: none; text-align: center; box-shadow: ${SHADOWS.card};
    background: ${LIGHT_COLORS.text}; color: ${LIGHT_COLORS.card}; font: 14px/20px ${FONT_FAMILIES.medium}`;
  visibleToast?.remove();
  visibleToast = document.body.appendChild(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}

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
  toast.style.cssText = `
    position: fixed; z-index: 10000; left: 50%; bottom: calc(104px + env(safe-area-inset-bottom));
    transform: translateX(-50%); width: max-content; max-width: min(76vw, 420px); padding: 12px 20px;
    border-radius: 20px; pointer-events: none; text-align: center; box-shadow: ${SHADOWS.card};
    background: ${LIGHT_COLORS.text}; color: ${LIGHT_COLORS.card}; font: 14px/20px ${FONT_FAMILIES.medium}`;
  visibleToast?.remove();
  visibleToast = document.body.appendChild(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}

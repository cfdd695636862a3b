import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

const templates = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)), cache: true });

/**
 * Renders one message as `{ html, text }`. All values are plain text and are escaped.
 * `details` is a list of `{ label, value }`, and `action` is `{ label, url }`.
 */
export function renderMail({
  senderName = 'Bunkside',
  heading,
  paragraphs = [],
  details = [],
  action,
  footer,
}) {
  const textBlocks = [
    heading,
    ...paragraphs,
    details.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}: ${action.url}`,
    footer,
  ];
  return {
    html: templates.render('layout', { senderName, heading, paragraphs, details, action, footer }),
    text: textBlocks.filter(Boolean).join('\n\n'),
  };
}

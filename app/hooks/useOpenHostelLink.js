import { hostelApi } from '../services/api/hostelApi';
import { useLinks } from './useLinks';

/** Returns `openHostelLink(link, url)`, which resolves with true when `url` opened and counts that in Insights. */
export function useOpenHostelLink() {
  const { openInAppBrowser } = useLinks();
  const [recordLinkOpen] = hostelApi.useRecordLinkOpenMutation();

  return async function openHostelLink(link, url) {
    const isOpened = (await openInAppBrowser(url)) !== null;
    // Not awaited: a failed count must not delay the guest or show an error.
    if (isOpened) recordLinkOpen(link);
    return isOpened;
  };
}

import { getStayProgress } from '@bunkside/rules/extension.js';
import { getDomain } from '@bunkside/rules/httpsUrl.js';
import { useAction } from '../../hooks/useAction';
import { useOpenHostelLink } from '../../hooks/useOpenHostelLink';
import Card from '../Card';
import ListRow from '../ListRow';

/** Renders nothing before the last day of `stay`, or when `reviewUrl` is null. */
export default function ReviewInvitation({ reviewUrl, stay, today }) {
  const openHostelLink = useOpenHostelLink();
  const [openReviewLink] = useAction(() => openHostelLink('review', reviewUrl));
  if (!reviewUrl || !getStayProgress(stay, today).isReviewDue) return null;
  return (
    <Card padded={false}>
      <ListRow
        icon="star-outline"
        tone="warning"
        label="How was your stay?"
        title="Leave a review"
        subtitle={`Opens ${getDomain(reviewUrl)}`}
        aria-label="Leave a review"
        accessibilityHint={`Opens ${getDomain(reviewUrl)}`}
        actionIcon="open-in-new"
        onPress={openReviewLink}
      />
    </Card>
  );
}

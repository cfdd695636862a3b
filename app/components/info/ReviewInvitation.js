import { useAction } from '../../hooks/useAction';
import { useOpenHostelLink } from '../../hooks/useOpenHostelLink';
import CardPart from './CardPart';
import ExternalLinkButton from './ExternalLinkButton';

export default function ReviewInvitation({ reviewUrl }) {
  const openHostelLink = useOpenHostelLink();
  const [openReviewLink] = useAction(() => openHostelLink('review', reviewUrl));
  return (
    <CardPart title="How was your stay?">
      <ExternalLinkButton
        label="Leave a review"
        icon="star-outline"
        variant="secondary"
        compact
        url={reviewUrl}
        onPress={openReviewLink}
      />
    </CardPart>
  );
}

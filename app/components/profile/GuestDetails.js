import { formatCountry } from '@bunkside/rules/countries.js';
import { describeSharedTags, findSharedTags } from '@bunkside/rules/interests.js';
import { useMe } from '../../hooks/useMe';
import FieldFrame from '../form/FieldFrame';
import Notice from '../Notice';
import ProfileHeading from './ProfileHeading';
import TagBadges from './TagBadges';

/** A guest's public profile, with what they share with the viewer. */
export default function GuestDetails({ guest }) {
  const { data: me } = useMe();
  const isOtherGuest = me?.role === 'guest' && me.id !== guest.id;
  const shared = isOtherGuest ? findSharedTags(me, guest) : null;
  return (
    <>
      <ProfileHeading
        id={guest.id}
        name={guest.displayName}
        photoUrl={guest.photoUrl}
        subtitle={guest.country && formatCountry(guest.country)}
      />
      {shared?.count > 0 && (
        <Notice
          tone="primary"
          icon="star-four-points"
          title="Shared interests"
          message={describeSharedTags(shared)}
        />
      )}
      {guest.interests.length > 0 && (
        <FieldFrame label="Interests">
          <TagBadges interests={guest.interests} />
        </FieldFrame>
      )}
      {guest.destinations.length > 0 && (
        <FieldFrame label="Next destinations">
          <TagBadges destinations={guest.destinations} />
        </FieldFrame>
      )}
    </>
  );
}

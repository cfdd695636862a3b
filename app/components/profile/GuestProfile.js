import { formatCountry } from '@bunkside/rules/countries.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Badge from '../Badge';
import Card from '../Card';
import ListRow from '../ListRow';
import DeleteDataSheet from '../Modal/DeleteDataSheet';
import Section from '../Section';
import ProfileCard from './ProfileCard';
import ProfileHeading from './ProfileHeading';
import StaySection from './StaySection';
import TagBadges from './TagBadges';

export default function GuestProfile({ me }) {
  const navigation = useNavigation();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  return (
    <>
      <ProfileCard>
        <ProfileHeading
          id={me.id}
          name={me.displayName}
          photoUrl={me.photoUrl}
          subtitle={me.country && formatCountry(me.country)}
        >
          {me.hidden && <Badge label="Hidden from Who’s here" icon="eye-off-outline" tone="muted" />}
        </ProfileHeading>
        <TagBadges interests={me.interests} destinations={me.destinations} tone="primary" centered />
      </ProfileCard>
      <StaySection me={me} />
      <Section title="Safety and your data">
        <Card padded={false}>
          <ListRow
            icon="account-cancel-outline"
            title="Blocked guests"
            onPress={() => navigation.navigate('BlockedGuests')}
          />
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title="Delete my data"
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        </Card>
      </Section>
      <DeleteDataSheet visible={isDeleteSheetOpen} onClose={() => setIsDeleteSheetOpen(false)} />
    </>
  );
}

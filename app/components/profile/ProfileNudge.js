import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACING } from '../../constants/layout';
import { useMe } from '../../hooks/useMe';
import { selectPreferences, setPreferences } from '../../store/preferencesSlice';
import Button from '../Button';
import Notice from '../Notice';
import Row from '../Row';

/** Invites a guest with no interests or destinations to add some, until they dismiss it. */
export default function ProfileNudge({ style }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { isProfileNudgeDismissed } = useSelector(selectPreferences);
  const { data: me } = useMe();
  const isProfileEmpty = me?.role === 'guest' && me.interests.length + me.destinations.length === 0;
  if (!isProfileEmpty || isProfileNudgeDismissed) return null;

  return (
    <Notice
      tone="primary"
      icon="star-four-points"
      title="Find your kind of people"
      message="Add a few interests to see who shares them."
      style={style}
    >
      <Row wrap gap="xs" style={styles.actions}>
        <Button label="Add interests" compact onPress={() => navigation.navigate('ProfileEditor')} />
        <Button
          label="Not now"
          variant="text"
          compact
          onPress={() => dispatch(setPreferences({ isProfileNudgeDismissed: true }))}
        />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: SPACING.xs } });

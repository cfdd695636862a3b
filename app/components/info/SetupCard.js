import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import { hostelApi } from '../../services/api/hostelApi';
import { selectPreferences, setPreferences } from '../../store/preferencesSlice';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import Row from '../Row';

function listSetupSteps(hostel, { hasActivities, hasGuests }) {
  return [
    {
      routeName: 'HostelGuide',
      icon: 'book-open-outline',
      title: 'Write the house guide',
      subtitle: 'Wi-Fi, check-out and house rules',
      isDone: Boolean(hostel.wifiName || hostel.checkoutTime) || hostel.guideSections.length > 0,
    },
    {
      routeName: 'ActivityEditor',
      icon: 'calendar-star-outline',
      title: 'Publish your first activity',
      subtitle: 'A walk, a dinner or a night out',
      isDone: hasActivities,
    },
    {
      routeName: 'GuestAccess',
      icon: 'qrcode',
      title: 'Put up the reception poster',
      subtitle: 'Guests scan it to join',
      isDone: hasGuests,
    },
  ];
}

/** The owner's first steps. Renders nothing once all are done, or after the owner hides it. */
export default function SetupCard({ hostel }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { isSetupHidden = false } = useSelector(selectPreferences);
  const { data: progress } = hostelApi.useGetSetupProgressQuery(hostel.id, { skip: isSetupHidden });
  if (isSetupHidden || !progress) return null;

  const steps = listSetupSteps(hostel, progress);
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <Card padded={false} style={styles.card}>
      <Row style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" aria-level={2} variant="cardTitle">
            Get ready for guests
          </AppText>
          <AppText variant="small" color="muted">{`${doneCount} of ${steps.length} done`}</AppText>
        </View>
        <IconButton
          icon="close"
          label="Hide these steps"
          variant="plain"
          onPress={() => dispatch(setPreferences({ isSetupHidden: true }))}
        />
      </Row>
      <Row gap="xs" style={styles.track}>
        {steps.map(({ routeName }, index) => (
          <View key={routeName} style={[styles.segment, index < doneCount && styles.doneSegment]} />
        ))}
      </Row>
      {steps.map(({ routeName, icon, title, subtitle, isDone }) => (
        <ListRow
          key={routeName}
          icon={isDone ? 'check' : icon}
          tone={isDone ? 'muted' : 'primary'}
          title={title}
          subtitle={isDone ? 'Done' : subtitle}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingBottom: SPACING.xs },
  header: { paddingTop: SPACING.lg, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  titles: { flex: 1 },
  track: { marginHorizontal: SPACING.lg, marginTop: SPACING.md, marginBottom: SPACING.sm },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.full, backgroundColor: colors.divider },
  doneSegment: { backgroundColor: colors.primary },
}));

import { REPORT_REASON_LABELS } from '@bunkside/rules/safety.js';
import { formatDayAndTime } from '@bunkside/rules/time.js';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Badge from '../Badge';
import Card from '../Card';
import IconButton from '../IconButton';
import Row from '../Row';
import ReportActions from './ReportActions';

function describeSubject({ message, subject }, now) {
  const parts = [
    message ? `Message · ${formatDayAndTime(message.sentAt, now)}` : 'Profile',
    subject.role === 'staff' && 'Staff',
    subject.role === 'guest' && !subject.isCurrentGuest && 'No longer here',
  ];
  return parts.filter(Boolean).join(' · ');
}

export default function ReportCard({ report, now, onOpenProfile }) {
  const styles = useStyles();
  const { message, subject } = report;
  return (
    <Card>
      <Badge
        label={REPORT_REASON_LABELS[report.reason]}
        icon="flag"
        tone={report.reason === 'danger' ? 'danger' : 'warning'}
        style={styles.reason}
      />
      <Row gap="md">
        <Avatar id={subject.id} name={subject.displayName} photoUrl={subject.photoUrl} />
        <View style={styles.subject}>
          <AppText weight="bold">{subject.displayName}</AppText>
          <AppText variant="caption" color="muted">
            {describeSubject(report, now)}
          </AppText>
        </View>
        {subject.isCurrentGuest && (
          <IconButton
            icon="account-eye-outline"
            label={`View ${subject.displayName}’s profile`}
            onPress={() => onOpenProfile(subject.id)}
          />
        )}
      </Row>
      {message && (
        <View style={styles.message}>
          <AppText color={message.deleted ? 'muted' : 'text'}>
            {message.deleted ? 'This message has been deleted.' : message.body}
          </AppText>
        </View>
      )}
      <View>
        <AppText variant="caption" color="muted">
          {`Reported by ${report.reporterName ?? 'a guest'} · ${formatDayAndTime(report.createdAt, now)}`}
        </AppText>
        {Boolean(report.note) && <AppText variant="small">{`“${report.note}”`}</AppText>}
      </View>
      <ReportActions key={report.id} report={report} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  reason: { alignSelf: 'flex-start' },
  subject: { flex: 1 },
  message: {
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
    borderTopLeftRadius: 5,
    backgroundColor: colors.mutedTint,
  },
}));

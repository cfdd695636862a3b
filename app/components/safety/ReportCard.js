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

/** Shows all open `reports` about one message or profile. */
export default function ReportCard({ reports, now, onOpenProfile }) {
  const styles = useStyles();
  const [{ id, message, subject }] = reports;
  const reasons = [...new Set(reports.map(({ reason }) => reason))];
  return (
    <Card>
      <Row wrap>
        {reasons.map((reason) => (
          <Badge
            key={reason}
            label={REPORT_REASON_LABELS[reason]}
            icon="flag"
            tone={reason === 'danger' ? 'danger' : 'warning'}
          />
        ))}
      </Row>
      <Row gap="md">
        <Avatar id={subject.id} name={subject.displayName} photoUrl={subject.photoUrl} />
        <View style={styles.subject}>
          <AppText weight="bold">{subject.displayName}</AppText>
          <AppText variant="caption" color="muted">
            {describeSubject({ message, subject }, now)}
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
      {reports.map((report) => (
        <View key={report.id}>
          <AppText variant="caption" color="muted">
            {`Reported by ${report.reporterName ?? 'a guest'} · ${formatDayAndTime(report.createdAt, now)}`}
          </AppText>
          {Boolean(report.note) && <AppText variant="small">{`“${report.note}”`}</AppText>}
        </View>
      ))}
      <ReportActions key={id} reports={reports} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  subject: { flex: 1 },
  message: {
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
    borderTopLeftRadius: 5,
    backgroundColor: colors.mutedTint,
  },
}));

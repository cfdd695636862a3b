import { formatDayAndTime } from '@bunkside/rules/time.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Notice from '../Notice';
import Row from '../Row';
import SignupControls from './SignupControls';
import { getSignerName } from './signupTexts';

function SignupDetails({ signup, now }) {
  const { note, stayEnded, confirmationSentAt, confirmationError } = signup;
  const hasBadges = stayEnded || confirmationSentAt !== null;
  if (!note && !hasBadges && !confirmationError) return null;
  return (
    <View style={styles.details}>
      {Boolean(note) && (
        <Row>
          <Icon name="note-text-outline" size={16} color="muted" />
          <AppText variant="caption" style={styles.note}>
            {note}
          </AppText>
        </Row>
      )}
      {hasBadges && (
        <Row wrap>
          {confirmationSentAt !== null && (
            <Badge
              icon="email-check-outline"
              tone="info"
              label={`Sent · ${formatDayAndTime(confirmationSentAt, now)}`}
            />
          )}
          {stayEnded && <Badge icon="alert-outline" tone="warning" label="Stay ended" />}
        </Row>
      )}
      {Boolean(confirmationError) && (
        <Notice
          tone="warning"
          icon="email-alert-outline"
          title="Email not sent"
          message={confirmationError}
        />
      )}
    </View>
  );
}

function SignupCard({ signup, activity, now, onEdit }) {
  const name = getSignerName(signup);
  return (
    <Card padded={false} role="group" aria-label={name}>
      <ListRow
        leading={<Avatar id={signup.membershipId ?? signup.id} name={name} />}
        title={name}
        subtitle={signup.email ?? 'No email'}
        actionIcon="pencil-outline"
        accessibilityHint="Edits this entry"
        onPress={() => onEdit(signup)}
      />
      <SignupDetails signup={signup} now={now} />
      {/* The key keeps a request in flight from blocking the next row that recycles this cell. */}
      {activity.status !== 'cancelled' && (
        <SignupControls key={signup.id} signup={signup} activity={activity} />
      )}
    </Card>
  );
}

export default memo(SignupCard);

const styles = StyleSheet.create({
  details: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  note: { flex: 1 },
});

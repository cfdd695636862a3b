import { formatAccessEnd } from '@bunkside/rules/stays.js';
import { formatCount } from '@bunkside/rules/text.js';
import { formatDate } from '@bunkside/rules/time.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import EditDepartureSheet from '../Modal/EditDepartureSheet';
import Row from '../Row';
import DateTile from './DateTile';

function getTexts({ phase, remainingNightCount, lastDate }, { departureDate, accessEndsAt }) {
  if (!departureDate) {
    const headlines = { staying: 'No departure date', lastNight: 'Access ends tomorrow' };
    return {
      headline: headlines[phase] ?? 'Access ends today',
      detail: `You can use Bunkside until ${formatAccessEnd(accessEndsAt)}`,
    };
  }
  const dateLabel = formatDate(lastDate);
  if (phase === 'departed') return { headline: 'Safe travels', detail: `Your departure was ${dateLabel}` };
  return {
    headline: phase === 'lastDay' ? 'Last day here' : `${formatCount(remainingNightCount, 'night')} left`,
    detail: `Leaving ${dateLabel}`,
  };
}

/** `progress` is the result of getStayProgress. */
export default function StaySummary({ stay, progress, compact }) {
  const { departureDate } = stay;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { headline, detail } = getTexts(progress, stay);

  return (
    <Row gap="md">
      <View style={styles.texts}>
        <AppText role="heading" aria-level={2} variant="caption" weight="semibold" color="primary">
          Your stay
        </AppText>
        <AppText variant={departureDate && !compact ? 'tabTitle' : 'title'}>{headline}</AppText>
        <AppText variant="small" color="muted">
          {detail}
        </AppText>
      </View>
      <DateTile date={departureDate} onPress={() => setIsSheetOpen(true)} />
      <EditDepartureSheet
        visible={isSheetOpen}
        initialDate={departureDate}
        onClose={() => setIsSheetOpen(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });

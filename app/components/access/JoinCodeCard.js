import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { RADIUS, SPACING } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { createThemedStyles } from '../../hooks/useTheme';
import { copyText } from '../../services/clipboard';
import { printPoster } from '../../services/poster';
import { shareText } from '../../services/shareText';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';

const QR_CODE_SIZE = 168;

export default function JoinCodeCard({ hostelName, joinUrl }) {
  const styles = useStyles();
  const [startPrinting, isPrinting] = useAction(() => printPoster({ hostelName, joinUrl }));
  const [shareLink] = useAction(() => shareText(`Join ${hostelName} on Bunkside: ${joinUrl}`));

  return (
    <Card>
      <View>
        <AppText role="heading" aria-level={2} variant="cardTitle" centered>
          Scan to join
        </AppText>
        <AppText variant="small" color="muted" centered>
          It needs no password, so show it only to checked-in guests.
        </AppText>
      </View>
      <View accessible role="img" aria-label={`QR code to join ${hostelName}`} style={styles.code}>
        <QRCode value={joinUrl} size={QR_CODE_SIZE} />
      </View>
      <Button label="Print poster" icon="printer-outline" busy={isPrinting} onPress={startPrinting} />
      <ButtonRow
        buttons={[
          { label: 'Share', 'aria-label': 'Share link', icon: 'share-variant-outline', onPress: shareLink },
          { label: 'Copy link', icon: 'content-copy', onPress: () => copyText(joinUrl, 'Link copied') },
        ]}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  code: {
    alignSelf: 'center',
    padding: SPACING.lg,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.white,
  },
}));

import { getDomain } from '@bunkside/rules/httpsUrl.js';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import AppText from '../AppText';
import Button from '../Button';

/** A Button with the domain of `url` under it. The domain is never truncated, since its end identifies the site. */
export default function ExternalLinkButton({ url, ...buttonProps }) {
  return (
    <View style={styles.container}>
      <Button {...buttonProps} />
      <AppText variant="caption" color="muted" centered>{`Opens ${getDomain(url)}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs } });

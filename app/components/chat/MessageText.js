import { Platform, StyleSheet, Text } from 'react-native';
import { FONT_FAMILIES } from '../../constants/typography';
import { useLinks } from '../../hooks/useLinks';
import AppText from '../AppText';
import { isShortEmojiText, splitLinks } from './textSegments';

export default function MessageText({ body, color }) {
  const { openInAppBrowser } = useLinks();

  function renderSegment({ text, url }, index) {
    if (!url) return text;
    // In browsers, only a real anchor opens with the keyboard and offers "Copy link".
    const linkProps = Platform.select({
      web: {
        href: url,
        hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' },
        onClick: stopPropagation,
      },
      default: { onPress: () => openInAppBrowser(url) },
    });
    return (
      <Text key={index} role="link" style={styles.link} {...linkProps}>
        {text}
      </Text>
    );
  }

  return (
    <AppText color={color} style={[styles.text, isShortEmojiText(body) && styles.emoji]}>
      {splitLinks(body).map(renderSegment)}
    </AppText>
  );
}

function stopPropagation(event) {
  event.stopPropagation();
}

const styles = StyleSheet.create({
  text: { textAlign: 'auto', flexShrink: 1, maxWidth: '100%' },
  emoji: { fontSize: 36, lineHeight: 46 },
  link: { fontFamily: FONT_FAMILIES.semibold, textDecorationLine: 'underline' },
});

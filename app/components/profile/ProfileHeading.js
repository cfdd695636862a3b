import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import AppText from '../AppText';
import Avatar from '../Avatar';

/** A large centred avatar over `name`, `subtitle` and `children`. */
export default function ProfileHeading({ id, name, photoUrl, subtitle, children }) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.heading}>
      <Avatar id={id} name={name} photoUrl={photoUrl} size={isShortWindow ? 60 : 100} />
      <View style={styles.texts}>
        <AppText variant="title" centered>
          {name}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="muted" centered>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.sm },
  texts: { alignSelf: 'stretch', gap: 2 },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import Button from '../Button';
import Card from '../Card';

/** The first card of the Profile tab: `children`, then the way to the editor. */
export default function ProfileCard({ children }) {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      {children}
      <Button
        label="Edit profile"
        icon="pencil-outline"
        compact
        style={styles.button}
        onPress={() => navigation.navigate('ProfileEditor')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl },
  button: { alignSelf: 'center', marginTop: SPACING.xs, paddingHorizontal: SPACING.xxl },
});

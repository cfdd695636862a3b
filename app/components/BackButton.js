import { useNavigation } from '@react-navigation/native';
import IconButton from './IconButton';

/** Renders nothing on the first screen of the stack. */
export default function BackButton({ variant = 'header', style }) {
  const navigation = useNavigation();
  if (!navigation.canGoBack()) return null;
  return (
    <IconButton icon="arrow-left" label="Back" variant={variant} style={style} onPress={navigation.goBack} />
  );
}

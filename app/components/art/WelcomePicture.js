import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import welcomeSource from '../../assets/welcome.svg';

export default function WelcomePicture({ style }) {
  return (
    <Image
      source={welcomeSource}
      accessibilityLabel="Two travellers waving outside a hostel"
      contentFit="contain"
      style={[styles.picture, style]}
    />
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 4 / 3 } });

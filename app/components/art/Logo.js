import { Image } from 'expo-image';
import logoSource from '../../assets/logo.svg';

export default function Logo({ size }) {
  return <Image source={logoSource} accessibilityLabel="Bunkside" style={{ width: size, height: size }} />;
}

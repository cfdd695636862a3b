import { View } from 'react-native';

export default function WelcomePicture({ style }) {
  return <View style={style} />;
}

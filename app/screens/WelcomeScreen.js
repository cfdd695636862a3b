import HeroScreen from '../components/access/HeroScreen';
import Button from '../components/Button';
import { useResumeScan } from '../hooks/useJoinKey';

export default function WelcomeScreen({ navigation }) {
  useResumeScan();
  return (
    <HeroScreen
      title="Checked in? Come and say hello."
      message="Chat with your hostel, join tonight’s plans and find the places that staff love."
    >
      <Button
        label="I'm a guest"
        icon="bag-personal-outline"
        onPress={() => navigation.navigate('GuestJoin')}
      />
      <Button label="Staff sign-in" variant="secondary" onPress={() => navigation.navigate('StaffSignIn')} />
    </HeroScreen>
  );
}

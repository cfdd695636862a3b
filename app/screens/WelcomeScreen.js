import welcomePicture from '../assets/welcome.svg';
import HeroScreen from '../components/access/HeroScreen';
import Button from '../components/Button';
import { useResumeScan } from '../hooks/useJoinKey';

export default function WelcomeScreen({ navigation }) {
  useResumeScan();
  return (
    <HeroScreen
      picture={welcomePicture}
      title={'Checked in?\nCome and say hi.'}
      message="Chat with your hostel, join tonight’s plans and find the best places nearby."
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

import { useSelector } from 'react-redux';
import welcomePicture from '../assets/welcome.svg';
import HeroScreen from '../components/access/HeroScreen';
import Button from '../components/Button';
import { useResumeScan } from '../hooks/useJoinKey';
import { selectWasGuestSignedOut } from '../store/sessionSlice';

const WELCOME_TEXTS = {
  title: 'Checked in?\nCome and say hi.',
  message: 'Chat with your hostel, join tonight’s plans and find the best places nearby.',
};
const SIGNED_OUT_GUEST_TEXTS = {
  title: 'Still staying?\nJoin again.',
  message: 'If your hostel has a new password or QR code, it brings back your profile and sign-ups.',
};

export default function WelcomeScreen({ navigation }) {
  const wasGuestSignedOut = useSelector(selectWasGuestSignedOut);
  useResumeScan();
  return (
    <HeroScreen picture={welcomePicture} {...(wasGuestSignedOut ? SIGNED_OUT_GUEST_TEXTS : WELCOME_TEXTS)}>
      <Button
        label="I'm a guest"
        icon="bag-personal-outline"
        onPress={() => navigation.navigate('GuestJoin')}
      />
      <Button label="Staff sign-in" variant="secondary" onPress={() => navigation.navigate('StaffSignIn')} />
    </HeroScreen>
  );
}

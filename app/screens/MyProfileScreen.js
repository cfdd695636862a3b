import Screen from '../components/Screen';

export default function MyProfileScreen() {
  return <Screen isTab title="MyProfile" />;
}

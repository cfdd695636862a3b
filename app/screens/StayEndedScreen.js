import Screen from '../components/Screen';

export default function StayEndedScreen() {
  return <Screen isTab title="StayEnded" />;
}

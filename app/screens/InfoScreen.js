import Screen from '../components/Screen';

export default function InfoScreen() {
  return <Screen isTab title="Info" />;
}

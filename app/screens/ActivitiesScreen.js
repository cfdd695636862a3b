import Screen from '../components/Screen';

export default function ActivitiesScreen() {
  return <Screen isTab title="Activities" />;
}

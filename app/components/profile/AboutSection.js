import { useLinks } from '../../hooks/useLinks';
import { APP_VERSION, SERVER_URL } from '../../services/config';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import Section from '../Section';

const PAGES = [
  { path: '/rules', icon: 'handshake-outline', title: 'Community rules' },
  { path: '/privacy', icon: 'shield-lock-outline', title: 'Privacy' },
];

export default function AboutSection() {
  const { openInAppBrowser } = useLinks();
  return (
    <Section title="About">
      <Card padded={false}>
        {PAGES.map(({ path, icon, title }) => (
          <ListRow
            key={path}
            icon={icon}
            title={title}
            actionIcon="open-in-new"
            onPress={() => openInAppBrowser(SERVER_URL + path)}
          />
        ))}
      </Card>
      <AppText variant="caption" color="muted" centered>{`Bunkside ${APP_VERSION}`}</AppText>
    </Section>
  );
}

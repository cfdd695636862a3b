import { useCallback, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import ChatAnnouncer from '../components/chat/ChatAnnouncer';
import ChatHistory from '../components/chat/ChatHistory';
import Composer from '../components/chat/Composer';
import PinnedBanner from '../components/chat/PinnedBanner';
import GuestPreviewSheet from '../components/Modal/GuestPreviewSheet';
import MessageMenuSheet from '../components/Modal/MessageMenuSheet';
import PinnedBroadcastsSheet from '../components/Modal/PinnedBroadcastsSheet';
import ReportSheet from '../components/Modal/ReportSheet';
import Screen from '../components/Screen';
import { useHostel } from '../hooks/useHostel';
import { useHostelNow } from '../hooks/useHostelNow';
import { useIsOffline } from '../hooks/useIsOffline';
import { selectIsLive } from '../store/chat/selectors';

const SHORT_WINDOW_HEIGHT = 700;

export default function ChatRoomScreen({ navigation }) {
  const now = useHostelNow();
  const { data: hostel } = useHostel();
  const isLive = useSelector(selectIsLive);
  const isOffline = useIsOffline();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const storedPins = useSelector((state) => state.chat.pinned);
  const pins = storedPins.filter(({ pinnedUntil }) => Date.parse(pinnedUntil) > Date.parse(now));

  // The open sheet, as `{ name, messageId?, guestId? }`.
  const [sheet, setSheet] = useState({});
  const closeSheet = () => setSheet({});
  const openSheet = useCallback((nextSheet) => {
    Keyboard.dismiss();
    setSheet(nextSheet);
  }, []);

  const pinnedBanner = pins.length > 0 && (
    <PinnedBanner pins={pins} lineCount={isShortWindow ? 1 : 2} onPress={() => openSheet({ name: 'pins' })} />
  );
  return (
    <Screen
      isTab
      scrollable={false}
      title="Chat"
      subtitle={isLive || isOffline ? hostel?.name : 'Connecting…'}
      actions={[
        { icon: 'account-group', label: 'Who’s here', onPress: () => navigation.navigate('WhosHere') },
      ]}
      headerCard={pinnedBanner}
    >
      <ChatAnnouncer />
      <ChatHistory now={now} onOpenSheet={openSheet} />
      <Composer now={now} />
      <PinnedBroadcastsSheet visible={sheet.name === 'pins'} pins={pins} now={now} onClose={closeSheet} />
      {sheet.name === 'menu' && (
        <MessageMenuSheet
          messageId={sheet.messageId}
          isPinned={pins.some(({ id }) => id === sheet.messageId)}
          onReport={() => openSheet({ ...sheet, name: 'report' })}
          onClose={closeSheet}
        />
      )}
      {sheet.name === 'report' && <ReportSheet messageId={sheet.messageId} onClose={closeSheet} />}
      {sheet.name === 'profile' && <GuestPreviewSheet guestId={sheet.guestId} onClose={closeSheet} />}
    </Screen>
  );
}

import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS, SPACING } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { loadOlderMessages } from '../../store/chat/history';
import { selectIsLoadingHistory } from '../../store/chat/selectors';
import AppText from '../AppText';
import Button from '../Button';

/** The top of the message list. Both states have one height, so loading the last page shifts no row. */
export default function HistoryStart() {
  const dispatch = useDispatch();
  const hasOlder = useSelector((state) => state.chat.hasOlder);
  const isLoading = useSelector(selectIsLoadingHistory);
  const [loadOlder] = useAction(() => dispatch(loadOlderMessages()).unwrap());
  return (
    <View style={styles.start}>
      {hasOlder ? (
        <Button label="Earlier messages" variant="text" compact busy={isLoading} onPress={loadOlder} />
      ) : (
        <AppText variant="caption" color="muted" centered>
          This is the start of the chat. Only guests and staff of this hostel can read it.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  start: {
    minHeight: 96,
    paddingTop: RADIUS.panel,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.xxl,
  },
});

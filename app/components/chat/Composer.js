import { MAX_MESSAGE_LENGTH } from '@bunkside/rules/chat.js';
import { countCodePoints, formatCount } from '@bunkside/rules/text.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACING } from '../../constants/layout';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { PIN_EXPLANATION } from '../../hooks/useMessageActions';
import { useSendRestriction } from '../../hooks/useSendRestriction';
import { useSession } from '../../hooks/useSession';
import { createThemedStyles } from '../../hooks/useTheme';
import { KeyboardStickyView } from '../../services/keyboard';
import { waitForSheetDismissal } from '../../services/sheetDismissal';
import { submitDraft } from '../../store/chat/outbox';
import { updateDraft } from '../../store/chatSlice';
import IconButton from '../IconButton';
import Row from '../Row';
import ComposerHint from './ComposerHint';
import ComposerInput from './ComposerInput';
import Quote from './Quote';

const LENGTH_HINT_THRESHOLD = 100;
// A reconnection that completes within this time shows no hint, which would shift the list twice.
const RESTRICTION_HINT_DELAY_MS = 800;

export default function Composer({ now }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const bottomInset = useBottomInset();
  const { isStaff } = useSession();
  const { body, broadcast, replyTo, greeting } = useSelector((state) => state.chat.draft);
  const restriction = useSendRestriction(now);
  const wasRestricted = useDebouncedValue(restriction !== null, RESTRICTION_HINT_DELAY_MS);
  const inputRef = useRef(null);
  useFocusOnChange(inputRef, replyTo?.id);
  useFocusOnChange(inputRef, greeting);

  const remainingLength = MAX_MESSAGE_LENGTH - countCodePoints(body.trim());
  const canSend = restriction === null && body.trim() !== '' && remainingLength >= 0;

  function sendDraft() {
    if (!canSend) return;
    dispatch(submitDraft());
    inputRef.current.focus();
  }

  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View style={[styles.composer, { paddingBottom: bottomInset + SPACING.sm }]}>
        {restriction !== null && wasRestricted && (
          <ComposerHint icon="send-lock-outline" text={restriction} />
        )}
        {broadcast && <ComposerHint icon="bullhorn" tone="warning" text={PIN_EXPLANATION} />}
        {remainingLength <= LENGTH_HINT_THRESHOLD && <LengthHint remainingLength={remainingLength} />}
        {replyTo && (
          <Row>
            <Quote quote={replyTo} style={styles.quote} />
            <IconButton
              icon="close"
              label="Cancel reply"
              variant="plain"
              onPress={() => dispatch(updateDraft({ replyTo: null }))}
              style={styles.disc}
            />
          </Row>
        )}
        <Row style={styles.inputRow}>
          {isStaff && (
            <IconButton
              icon={broadcast ? 'bullhorn' : 'bullhorn-outline'}
              label="Send as broadcast"
              role="switch"
              aria-checked={broadcast}
              variant={broadcast ? 'solid' : 'tinted'}
              onPress={() => dispatch(updateDraft({ broadcast: !broadcast }))}
              style={[styles.disc, broadcast && styles.broadcastDisc]}
            />
          )}
          <ComposerInput
            ref={inputRef}
            value={body}
            placeholder={broadcast ? 'Write a broadcast' : 'Write a message'}
            onChangeText={(text) => dispatch(updateDraft({ body: text }))}
            onSubmit={sendDraft}
          />
          <IconButton
            icon="send"
            label="Send"
            variant="solid"
            disabled={!canSend}
            onPress={sendDraft}
            style={styles.disc}
          />
        </Row>
      </View>
    </KeyboardStickyView>
  );
}

/** Focuses the input when `value` changes to a non-empty value. A value restored at start-up is not a change. */
function useFocusOnChange(inputRef, value) {
  const isScreenFocused = useIsFocused();
  const previousValueRef = useRef(value);
  useEffect(() => {
    if (!isScreenFocused) return;
    const shouldFocus = Boolean(value) && value !== previousValueRef.current;
    previousValueRef.current = value;
    if (shouldFocus) waitForSheetDismissal().then(() => inputRef.current?.focus());
  }, [inputRef, isScreenFocused, value]);
}

function LengthHint({ remainingLength }) {
  const characters = formatCount(Math.abs(remainingLength), 'character');
  if (remainingLength >= 0) return <ComposerHint icon="text" text={`${characters} left`} />;
  return <ComposerHint icon="alert-circle-outline" tone="danger" text={`${characters} too many`} />;
}

const useStyles = createThemedStyles((colors) => ({
  composer: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  quote: { flex: 1 },
  inputRow: { alignItems: 'flex-end' },
  disc: { width: 48, height: 48 },
  broadcastDisc: { backgroundColor: colors.warning },
}));

import { StackActions, useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { updateDraft } from '../../store/chatSlice';
import Button from '../Button';

/** Opens the chat with a greeting to `displayName` in the composer. An existing draft is kept. */
export default function GreetButton({ displayName, onPress }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const hasDraft = useSelector((state) => state.chat.draft.body.trim() !== '');

  function startGreeting() {
    onPress();
    if (!hasDraft) dispatch(updateDraft({ body: `Hi ${displayName}! ` }));
    navigation.dispatch(StackActions.popTo('Home', { screen: 'Chat' }));
  }
  return <Button label="Say hi in the chat" icon="hand-wave-outline" compact onPress={startGreeting} />;
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { startGreeting } from '../../store/chatSlice';
import Button from '../Button';

/** Opens the chat with a greeting to `displayName` in the composer. Text that the user typed is kept. */
export default function GreetButton({ displayName, onPress }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();

  function handlePress() {
    onPress();
    dispatch(startGreeting(`Hi ${displayName}! `));
    navigation.dispatch(StackActions.popTo('Home', { screen: 'Chat' }));
  }
  return <Button label="Say hi in the chat" icon="hand-wave-outline" compact onPress={handlePress} />;
}

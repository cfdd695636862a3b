import { useSelector } from 'react-redux';
import { selectUnreadCount } from '../store/chat/selectors';

export function useUnreadCount() {
  return useSelector(selectUnreadCount);
}

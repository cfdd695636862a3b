import { useLinkingURL } from 'expo-linking';

/** Returns the parameter `name` from the fragment of the link that opened the app, or null. */
export function useFragmentParameter(name) {
  const fragment = useLinkingURL()?.split('#')[1];
  return new URLSearchParams(fragment).get(name);
}

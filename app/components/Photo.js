import { Image } from 'expo-image';
import { useState } from 'react';
import { useIsOffline } from '../hooks/useIsOffline';
import { SERVER_URL } from '../services/config';

/** Shows a photo stored on the server. `size` is "list" or "full". An empty `label` marks it decorative. */
export default function Photo({ url, size = 'list', label = '', ...imageProps }) {
  const isOffline = useIsOffline();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Image
      // The key changes on reconnecting, which requests a failed photo again.
      key={hasFailed && isOffline ? 'offline' : 'online'}
      onError={() => setHasFailed(true)}
      source={{ uri: `${SERVER_URL}${url}?size=${size}` }}
      recyclingKey={url}
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit="cover"
      {...imageProps}
    />
  );
}

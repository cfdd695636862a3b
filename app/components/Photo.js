import { Image } from 'expo-image';
import { SERVER_URL } from '../services/config';

/** Shows a photo stored on the server. `size` is "list" or "full". An empty `label` marks it decorative. */
export default function Photo({ url, size = 'list', label = '', ...imageProps }) {
  return (
    <Image
      source={{ uri: `${SERVER_URL}${url}?size=${size}` }}
      recyclingKey={url}
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit="cover"
      {...imageProps}
    />
  );
}

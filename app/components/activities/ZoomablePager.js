import { GestureHandlerRootView } from 'react-native-gesture-handler';
import PhotoPager from './PhotoPager';
import ZoomableView from './ZoomableView';

/** A PhotoPager whose photos can be pinched to zoom. */
export default function ZoomablePager({ renderPhoto, ...pagerProps }) {
  return (
    // On Android a modal is a separate window, outside the app's gesture root.
    <GestureHandlerRootView>
      <PhotoPager
        renderPhoto={(url, index) => <ZoomableView>{renderPhoto(url, index)}</ZoomableView>}
        {...pagerProps}
      />
    </GestureHandlerRootView>
  );
}

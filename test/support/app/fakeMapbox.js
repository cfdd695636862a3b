// The Jest setup of @rnmapbox/maps draws no markers. This fake renders them, and exposes the MapView's props
// under the test id "mapbox-view".
jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');

  function MapView(props) {
    return <View testID="mapbox-view" {...props} />;
  }

  function Camera({ ref }) {
    useImperativeHandle(ref, () => ({ setCamera: Camera.setCamera }));
    return null;
  }
  Camera.setCamera = jest.fn();

  return {
    MapView,
    Camera,
    MarkerView: View,
    setAccessToken: jest.fn(async (token) => token),
    setTelemetryEnabled: jest.fn(),
  };
});

export default function MapPreview() {
  return null;
}

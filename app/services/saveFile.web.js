// Safari reads the object URL only after the user has accepted its download prompt.
const OBJECT_URL_LIFETIME_MS = 60_000;

export async function saveFile({ filename, mimeType, content }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = filename;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

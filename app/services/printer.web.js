import { Asset } from 'expo-asset';

let printFrame;

export async function loadPrintableAsset(assetModule) {
  return Asset.fromModule(assetModule).uri;
}

/** expo-print ignores `html` in browsers and prints the current page, so `html` is printed from a frame. */
export async function printHtml(html) {
  // Mobile browsers return from print() before reading the frame, so it stays until the next call.
  printFrame?.remove();
  printFrame = Object.assign(document.createElement('iframe'), { title: 'Print preview', srcdoc: html });
  printFrame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    printFrame.onload = resolve;
    document.body.append(printFrame);
  });
  await Promise.allSettled([...printFrame.contentDocument.fonts].map((font) => font.load()));
  printFrame.contentWindow.print();
}

import QRCode from 'qrcode';
import logoAsset from '../assets/logo.svg';
import pictureAsset from '../assets/welcome.svg';
import { LIGHT_COLORS as COLORS } from '../constants/colors';
import { FONT_ASSETS } from '../constants/typography';
import { loadPrintableAsset, printHtml } from './printer';

const STEPS = ['Point your camera at the code', 'Type your name', 'Say hello and see what’s on tonight'];
const MAX_SHORT_NAME_LENGTH = 22;
const MAX_MEDIUM_NAME_LENGTH = 44;

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function getNameFontSize(name) {
  if (name.length <= MAX_SHORT_NAME_LENGTH) return '34pt';
  return name.length <= MAX_MEDIUM_NAME_LENGTH ? '24pt' : '17pt';
}

// The poster is 180 by 240 mm, which fits both A4 and US Letter.
function buildStyles({ regularFontUrl, boldFontUrl }) {
  return `
    @font-face { font-family: Poster; font-weight: 400; src: url("${regularFontUrl}"); }
    @font-face { font-family: Poster; font-weight: 700; src: url("${boldFontUrl}"); }
    @page { margin: 0; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html, body { height: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { display: flex; color: ${COLORS.text}; font: 13pt/1.35 Poster, sans-serif; }
    main { display: flex; flex-direction: column; width: 180mm; height: 240mm; margin: auto; overflow: hidden;
      border-radius: 10mm; background: linear-gradient(160deg, ${COLORS.headerGradient.join()} 50%); }
    header { display: flex; align-items: center; height: 70mm; padding: 0 5mm 0 12mm; color: ${COLORS.onHeader}; }
    header div { flex: 1; min-width: 0; font-size: 16pt; }
    header img { width: 80mm; }
    h1 { line-height: 1.12; overflow-wrap: break-word; }
    section { display: flex; flex: 1; flex-direction: column; align-items: center; justify-content: space-between;
      margin: 0 1mm 1mm; padding: 9mm 8mm 7mm; border-radius: 9mm; background: ${COLORS.card}; text-align: center; }
    h2 { font-size: 25pt; }
    section p { color: ${COLORS.muted}; }
    figure { width: 78mm; height: 78mm; padding: 3mm; border: 1.2mm solid ${COLORS.primary}; border-radius: 8mm; }
    ol { display: flex; gap: 4mm; width: 100%; list-style: none; }
    li { flex: 1; padding: 4mm; border-radius: 5mm; background: ${COLORS.primaryTint}; font-size: 11.5pt; }
    li b { display: block; width: 9mm; margin: 0 auto 2mm; border-radius: 50%; line-height: 9mm;
      background: ${COLORS.primary}; color: ${COLORS.onPrimary}; }
    footer { display: flex; align-items: center; gap: 3mm; font-size: 11pt; }
    footer img { width: 9mm; }
    footer b { font-size: 14pt; }`;
}

function buildPosterHtml({ hostelName, qrCodeSvg, logoUrl, pictureUrl, ...fontUrls }) {
  const name = escapeHtml(hostelName);
  return `<!DOCTYPE html>
    <html lang="en">
      <head><meta charset="utf-8"><title>${name} poster</title><style>${buildStyles(fontUrls)}</style></head>
      <body><main>
        <header>
          <div>Welcome to<h1 style="font-size: ${getNameFontSize(hostelName)}">${name}</h1></div>
          <img src="${pictureUrl}" alt="">
        </header>
        <section>
          <div>
            <h2>Scan to join the hostel</h2>
            <p>Guest chat, activities, our favourite places and the house guide.</p>
          </div>
          <figure>${qrCodeSvg}</figure>
          <ol>${STEPS.map((step, index) => `<li><b>${index + 1}</b>${step}</li>`).join('')}</ol>
          <footer><img src="${logoUrl}" alt=""><b>Bunkside</b><p>Nothing to install. For checked-in guests only.</p></footer>
        </section>
      </main></body>
    </html>`;
}

export async function printPoster({ hostelName, joinUrl }) {
  const assets = [
    FONT_ASSETS.PlusJakartaSans_500Medium,
    FONT_ASSETS.PlusJakartaSans_700Bold,
    logoAsset,
    pictureAsset,
  ];
  const [regularFontUrl, boldFontUrl, logoUrl, pictureUrl] = await Promise.all(
    assets.map(loadPrintableAsset),
  );
  const qrCodeSvg = await QRCode.toString(joinUrl, { type: 'svg' });
  await printHtml(
    buildPosterHtml({ hostelName, qrCodeSvg, logoUrl, pictureUrl, regularFontUrl, boldFontUrl }),
  );
}

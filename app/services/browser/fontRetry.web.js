const FONT_RETRY_DELAY_MS = 3000;

async function downloadFont(family) {
  const fontRule = [...document.styleSheets]
    .flatMap((styleSheet) => [...styleSheet.cssRules])
    .find(
      (rule) =>
        rule instanceof CSSFontFaceRule && rule.style.getPropertyValue('font-family').includes(family),
    );
  try {
    document.fonts.add(await new FontFace(family, fontRule.style.getPropertyValue('src')).load());
  } catch {
    setTimeout(() => downloadFont(family), FONT_RETRY_DELAY_MS);
  }
}

/** A browser requests a font only once, so one failure would otherwise hide every icon until a reload. */
export function retryFailedFonts() {
  document.fonts.addEventListener('loadingerror', ({ fontfaces }) => {
    fontfaces.forEach(({ family }) => downloadFont(family));
  });
}

// Most specific first: nearly every browser also calls itself Chrome and Safari.
const browsers = {
  'Cốc Cốc': /coc_coc/,
  Zalo: /Zalo/,
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const systems = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  macOS: /Mac OS/,
  Linux: /Linux/,
};

export function deviceName(): string {
  return [browsers, systems]
    .flatMap(
      (kinds) =>
        Object.entries(kinds).find(([, sign]) => sign.test(navigator.userAgent))?.[0] ?? [],
    )
    .join(' · ');
}

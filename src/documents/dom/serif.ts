import { assetUrl } from './asset-url';

// The face of the PDFs. A system's own serif may lack Vietnamese letters such as ả.
const faces = {
  regular: {},
  bold: { weight: 'bold' },
  italic: { style: 'italic' },
  'bold-italic': { weight: 'bold', style: 'italic' },
};

for (const [name, descriptors] of Object.entries(faces)) {
  const source = `url("${assetUrl(`fonts/${name}.ttf`)}")`;
  document.fonts.add(new FontFace('Tinos', source, { ...descriptors, display: 'swap' }));
}

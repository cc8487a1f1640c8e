import type { DynamicContent } from 'pdfmake/interfaces';
import { margins } from '../page';

export function pageFooter(note = '', isNumbered = true): DynamicContent {
  return (page, pages) => ({
    columns: [note, { text: isNumbered ? `${page}/${pages}` : '', alignment: 'right', width: 50 }],
    fontSize: 9,
    color: '#555555',
    margin: [margins.left, 18, margins.right, 0],
  });
}

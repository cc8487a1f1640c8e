import type { Picture } from './capture';

/** One page for looking the pictures over, with a tick box to hide each size, language and theme. */
export function galleryPage(pictures: Picture[]): string {
  const tags = [...new Set(pictures.flatMap((picture) => picture.tags))];
  const names = [...new Set(pictures.map((picture) => picture.name))];
  const figure = ({ file, tags: own }: Picture): string =>
    `<a class="${own.join(' ')}" href="${file}"><img loading="lazy" src="${file}" alt="${file}"></a>`;
  const section = (name: string): string =>
    `<h2>${name}</h2><section>${pictures
      .filter((picture) => picture.name === name)
      .map(figure)
      .join('')}</section>`;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Giáp Lai screens</title>
<style>
  body { margin: 0 24px 48px; background: #f2f2f7; color: #111827; font: 15px system-ui, sans-serif }
  nav { position: sticky; top: 0; display: flex; gap: 16px; padding: 16px 0; background: inherit }
  section { display: flex; gap: 16px; overflow-x: auto }
  img { height: 520px; border: 1px solid #dadce3; border-radius: 16px }
  ${tags.map((tag) => `body:has(#${tag}:not(:checked)) .${tag} { display: none }`).join('\n  ')}
</style>
<nav>${tags.map((tag) => `<label><input type="checkbox" id="${tag}" checked> ${tag}</label>`).join('')}</nav>
${names.map(section).join('\n')}
</html>
`;
}

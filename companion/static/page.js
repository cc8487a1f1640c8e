const pollMs = 1000;
let isLeaving = false;

/** @param {string} id @param {boolean} isShown */
const show = (id, isShown) => document.getElementById(id)?.toggleAttribute('hidden', !isShown);

document.addEventListener('submit', (event) => {
  const form = /** @type {HTMLFormElement} */ (event.target);
  if (form.method === 'dialog') return;
  if (isLeaving) return event.preventDefault();
  isLeaving = true;
  form.querySelector('button')?.setAttribute('aria-busy', 'true');
});

document.getElementById('camera-on')?.addEventListener('click', async () => {
  show('camera-failed', false);
  try {
    const { readCode } = await import('./camera.js');
    const code = await readCode(
      /** @type {HTMLDialogElement} */ (document.querySelector('dialog')),
    );
    if (!code) return;
    const field = /** @type {HTMLInputElement} */ (document.getElementById('open'));
    field.value = code;
    field.form?.requestSubmit();
  } catch {
    show('camera-failed', true);
  }
});

/** The phone, or the clock, may move the request on. @param {string} shown */
async function follow(shown) {
  const now = await fetch('stage')
    .then((response) => response.json())
    .catch(() => null);
  if (isLeaving) return;
  if (now && now.stage !== shown) return location.reload();
  show('closed', now === null);
  show('offline', now?.isOnline === false);
  setTimeout(follow, pollMs, shown);
}

const stage = document.querySelector('[data-stage]')?.getAttribute('data-stage');
if (stage) setTimeout(follow, pollMs, stage);

export {};

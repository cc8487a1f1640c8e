import { openCamera, stillOf, switchCamera } from './camera.js';
import { Peer } from './peer.js';
import { ask, CallEnded } from './server.js';

const remote = /** @type {HTMLVideoElement} */ (document.getElementById('remote'));
const own = /** @type {HTMLVideoElement} */ (document.getElementById('own'));
const stills = /** @type {HTMLFieldSetElement} */ (document.getElementById('stills'));
const flip = /** @type {HTMLButtonElement} */ (document.getElementById('flip'));
const retry = /** @type {HTMLButtonElement} */ (document.getElementById('retry'));

let hasFailed = false;
let isStillUnsaved = false;

/** @param {string} state */
function show(state) {
  for (const message of document.querySelectorAll('p'))
    message.hidden = message.dataset.state !== state;
}

function showDenied() {
  show('denied');
  retry.hidden = false;
}

/** @param {Peer} peer */
async function offerControls(peer) {
  const devices = await navigator.mediaDevices.enumerateDevices();
  flip.hidden =
    peer.options.offers || devices.filter(({ kind }) => kind === 'videoinput').length < 2;
  flip.onclick = async () => {
    const facing = own.classList.toggle('rear') ? 'environment' : 'user';
    flip.disabled = true;
    await switchCamera(peer.options.media, peer.connection, facing).catch(showDenied);
    own.srcObject = peer.options.media;
    flip.disabled = false;
  };

  stills.hidden = !peer.options.offers;
  for (const button of stills.querySelectorAll('button')) {
    button.onclick = async () => {
      const saved = stillOf(remote).then((still) => ask(`stills/${button.value}`, still));
      isStillUnsaved = await saved.then(
        () => false,
        () => true,
      );
    };
  }
}

/** @param {Peer} peer */
async function exchange(peer) {
  const { other } = await ask('presence', JSON.stringify(peer.presence));
  const state = peer.connection?.connectionState;
  hasFailed = state === 'failed' || (hasFailed && state !== 'connected');
  if (state === 'failed' || (!other && state && state !== 'connected')) peer.hangUp();
  else if (other) await peer.meet(other);

  stills.disabled = state !== 'connected';
  if (state === 'connected') show(isStillUnsaved ? 'unsaved' : 'talking');
  else if (other) show(hasFailed ? 'blocked' : 'connecting');
  else show('waiting');
}

/** @param {MediaStream} media */
async function takeSeat(media) {
  const { side, iceServers } = await ask('seat');
  const peer = new Peer({
    offers: side === 'operator',
    iceServers,
    media,
    onMedia: (arriving) => (remote.srcObject = arriving),
  });
  await offerControls(peer);
  return peer;
}

/** @param {MediaStream} media */
async function holdCall(media) {
  own.srcObject = media;
  let peer;
  for (;;) {
    try {
      peer ??= await takeSeat(media);
      await exchange(peer);
    } catch (error) {
      if (error instanceof CallEnded) break;
      if (stills.disabled) show('blocked');
    }
    await new Promise((resume) => setTimeout(resume, stills.disabled ? 500 : 1500));
  }
  peer?.hangUp();
  for (const track of media.getTracks()) track.stop();
  own.hidden = flip.hidden = stills.hidden = true;
  show('ended');
}

retry.onclick = () => location.reload();
show('starting');
openCamera('user', true).then(holdCall, showDenied);

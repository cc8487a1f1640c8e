/**
 * @param {'user' | 'environment'} facingMode
 * @param {boolean} audio
 */
export async function openCamera(facingMode, audio) {
  const video = { facingMode, width: { ideal: 1280 }, height: { ideal: 720 } };
  const media = await navigator.mediaDevices.getUserMedia({ video, audio });
  // On a slow link, a card that can be read matters more than smooth movement.
  for (const track of media.getVideoTracks()) track.contentHint = 'detail';
  return media;
}

/**
 * @param {MediaStream} media
 * @param {RTCPeerConnection | undefined} connection
 * @param {'user' | 'environment'} facingMode
 */
export async function switchCamera(media, connection, facingMode) {
  const sender = connection?.getSenders().find(({ track }) => track?.kind === 'video');
  // Many phones cannot run two cameras at once.
  for (const track of media.getVideoTracks()) {
    track.stop();
    media.removeTrack(track);
  }
  for (const track of (await openCamera(facingMode, false)).getTracks()) {
    media.addTrack(track);
    await sender?.replaceTrack(track);
  }
}

const STILL_SIDE = 1280;

/**
 * @param {HTMLVideoElement} video
 * @returns {Promise<Blob>}
 */
export function stillOf(video) {
  const scale = STILL_SIDE / Math.max(video.videoWidth, video.videoHeight);
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth * scale;
  canvas.height = video.videoHeight * scale;
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return new Promise((resolve, reject) => {
    canvas.toBlob(
      (blob) => (blob ? resolve(blob) : reject(new Error('No frame yet'))),
      'image/jpeg',
      0.85,
    );
  });
}

/** @import { IceServer, Presence } from '@giaplai/core/identity/video' */

/** @returns {Presence} */
const newPresence = () => ({ id: crypto.randomUUID(), partnerId: null, sdp: null, candidates: [] });

/** One end of a call. It connects to whoever it is shown, and again whenever they start afresh. */
export class Peer {
  presence = newPresence();
  /** @type {RTCPeerConnection | undefined} */
  connection;
  #candidatesTaken = 0;

  /**
   * @param {object} options
   * @param {boolean} options.offers
   * @param {IceServer[]} options.iceServers
   * @param {MediaStream} options.media
   * @param {(media: MediaStream | null) => void} options.onMedia
   */
  constructor(options) {
    this.options = options;
  }

  /** @param {Presence} other */
  async meet(other) {
    if (other.id !== this.presence.partnerId) await this.#connectTo(other.id);
    const { connection, options } = this;
    if (!connection || other.partnerId !== this.presence.id || !other.sdp) return;

    if (!connection.remoteDescription) {
      await connection.setRemoteDescription({
        type: options.offers ? 'answer' : 'offer',
        sdp: other.sdp,
      });
      if (!options.offers) await this.#describe(connection);
    }
    for (const candidate of other.candidates.slice(this.#candidatesTaken)) {
      this.#candidatesTaken++;
      await connection.addIceCandidate(candidate);
    }
  }

  /** The new id tells the other side to start again too. */
  hangUp() {
    this.connection?.close();
    this.connection = undefined;
    this.presence = newPresence();
    this.options.onMedia(null);
  }

  /** @param {string} partnerId */
  async #connectTo(partnerId) {
    const { offers, iceServers, media, onMedia } = this.options;
    const presence = { ...newPresence(), id: this.presence.id, partnerId };
    const connection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    this.connection?.close();
    this.connection = connection;
    this.presence = presence;
    this.#candidatesTaken = 0;

    connection.ontrack = ({ streams }) => onMedia(streams[0] ?? null);
    connection.onicecandidate = ({ candidate: found }) => {
      if (found)
        presence.candidates.push({
          candidate: found.candidate,
          sdpMLineIndex: found.sdpMLineIndex,
        });
    };
    for (const track of media.getTracks()) connection.addTrack(track, media);
    if (offers) await this.#describe(connection);
  }

  /** @param {RTCPeerConnection} connection */
  async #describe(connection) {
    await connection.setLocalDescription();
    this.presence.sdp = connection.localDescription?.sdp ?? null;
  }
}

const { createElement, useEffect, useState } = require('react');

/** How videos behave. `durationOf(uri)` gives seconds, or null for a file that will not play. */
const videos = {
  /** The players that have not been released. */
  players: new Set(),
  durationOf: null,
  /** Whether the phone has a decoder for the picture. Without one it plays the sound alone. */
  decodes: true,
  /** For a real file, `{ width, height, startsS, rgbaOf(index) }`. Without it a frame has a size and no pixels. */
  pictureOf: null,
  /** The frames that have not been released. */
  frames: new Set(),
  reset() {
    videos.players.clear();
    videos.durationOf = () => 10;
    videos.decodes = true;
    videos.pictureOf = () => null;
    videos.frames.clear();
  },
};
videos.reset();
beforeEach(videos.reset);

/** Android gives the frame that starts nearest a time, and iOS the one that spans it. */
function frameAt(startsS, atS) {
  const spanning = startsS.findLastIndex((startS, index) => startS <= atS || index === 0);
  const nextIsNearer = startsS[spanning + 1] - atS < atS - startsS[spanning];
  return require('react-native').Platform.OS === 'android' && nextIsNearer ? spanning + 1 : spanning;
}

class VideoPlayer {
  status = 'loading';
  duration = 0;
  playing = false;
  allowsExternalPlayback = true;
  timeUpdateEventInterval = 0;
  videoTrack = null;
  availableVideoTracks = [];
  #listeners = new Set();
  #anchor = { seconds: 0, ms: 0 };
  #rate = 1;
  #ticker;

  constructor(source) {
    this.uri = source?.uri ?? source;
    videos.players.add(this);
    void Promise.resolve().then(() => {
      const duration = videos.durationOf(this.uri);
      this.status = duration === null ? 'error' : 'readyToPlay';
      if (duration !== null) {
        this.duration = duration;
        const track = { frameRate: 30, size: { width: 720, height: 1280 }, isSupported: videos.decodes };
        Object.assign(this, { availableVideoTracks: [track], videoTrack: videos.decodes ? track : null });
        this.#emit('sourceLoad', { duration, availableVideoTracks: [track] });
      }
      this.#emit('statusChange', { status: this.status, oldStatus: 'loading' });
    });
  }

  #emit(name, payload) {
    for (const entry of [...this.#listeners]) if (entry.name === name) entry.listener(payload);
  }

  #alive() {
    if (!videos.players.has(this)) throw new Error('Cannot use shared object that was already released');
  }

  #setPlaying(isPlaying) {
    this.#alive();
    if (isPlaying === this.playing) return;
    this.#anchor = { seconds: this.currentTime, ms: performance.now() };
    this.playing = isPlaying;
    clearInterval(this.#ticker);
    if (isPlaying) this.#ticker = setInterval(() => this.#tick(), (this.timeUpdateEventInterval || 0.1) * 1000);
    this.#emit('playingChange', { isPlaying });
  }

  #tick() {
    if (this.timeUpdateEventInterval > 0) this.#emit('timeUpdate', { currentTime: this.currentTime });
    if (this.currentTime < this.duration) return;
    this.#setPlaying(false);
    this.#emit('playToEnd');
  }

  get currentTime() {
    this.#alive();
    const sinceS = this.playing ? ((performance.now() - this.#anchor.ms) / 1000) * this.#rate : 0;
    return Math.min(this.duration, this.#anchor.seconds + sinceS);
  }

  set currentTime(seconds) {
    this.#alive();
    this.#anchor = { seconds, ms: performance.now() };
  }

  get playbackRate() {
    return this.#rate;
  }

  set playbackRate(rate) {
    this.#anchor = { seconds: this.currentTime, ms: performance.now() };
    this.#rate = rate;
  }

  play() {
    this.#setPlaying(true);
  }

  pause() {
    this.#setPlaying(false);
  }

  addListener(name, listener) {
    const entry = { name, listener };
    this.#listeners.add(entry);
    return { remove: () => this.#listeners.delete(entry) };
  }

  /** Like iOS, it gives none until the source has loaded. */
  async generateThumbnailsAsync(times) {
    this.#alive();
    if (this.status !== 'readyToPlay') return [];
    const picture = videos.pictureOf(this.uri);
    return [times].flat().map((requestedTime) => {
      const { width = 180, height = 320 } = picture ?? {};
      const rgba = picture?.rgbaOf(frameAt(picture.startsS, requestedTime));
      const frame = { requestedTime, width, height, rgba, release: () => videos.frames.delete(frame) };
      videos.frames.add(frame);
      return frame;
    });
  }

  release() {
    clearInterval(this.#ticker);
    this.#listeners.clear();
    videos.players.delete(this);
  }
}

function useVideoPlayer(source, setUp) {
  const [player] = useState(() => {
    const made = new VideoPlayer(source);
    setUp?.(made);
    return made;
  });
  useEffect(() => () => player.release(), [player]);
  return player;
}

module.exports = {
  videos,
  createVideoPlayer: (source) => new VideoPlayer(source),
  useVideoPlayer,
  VideoView: (props) => createElement('VideoView', props),
};

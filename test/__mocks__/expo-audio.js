/** `played` lists each sound's file and time, and `players` those that have not been released. */
const audio = { played: [], players: new Set() };

beforeEach(() => {
  audio.played = [];
  audio.players.clear();
});

function createAudioPlayer(uri, options) {
  const player = {
    seekTo: async () => {},
    play() {
      if (!audio.players.has(player)) throw new Error('Cannot use shared object that was already released');
      audio.played.push({ uri, ...options, atMs: performance.now() });
    },
    remove() {},
    release: () => audio.players.delete(player),
  };
  audio.players.add(player);
  return player;
}

module.exports = { audio, createAudioPlayer };

/** `spoken` lists what was said, with the voice and the time. A test may replace `voices`. */
const engine = { voices: [], spoken: [] };

beforeEach(() => {
  engine.spoken = [];
  engine.voices = [
    { identifier: 'en-us-x-sfg-network', language: 'en-US', quality: 'Enhanced' },
    { identifier: 'en-us-x-sfg-local', language: 'en-US', quality: 'Default' },
  ];
});

module.exports = {
  engine,
  getAvailableVoicesAsync: async () => engine.voices,
  speak: (text, options) => void engine.spoken.push({ text, ...options, atMs: performance.now() }),
  stop: async () => {},
};

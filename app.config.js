// `npm test` checks the phone bundles with Expo's native transformer, which takes half of Babel's time. It is
// experimental, so nothing that is run or shipped uses it.
module.exports = ({ config }) =>
  process.env.BUNDLE_CHECK ? { ...config, experiments: { noxcturnalTransformWorker: true } } : config;

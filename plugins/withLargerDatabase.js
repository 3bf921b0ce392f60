const { withGradleProperty } = require('./androidFiles');

/** Android holds AsyncStorage to 6 MB, which thousands of recordings and legacy records would fill. */
module.exports = (config) => withGradleProperty(config, 'AsyncStorage_db_size_in_MB', '256');

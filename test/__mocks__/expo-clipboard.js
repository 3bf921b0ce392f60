const clipboard = { text: '' };

module.exports = {
  clipboard,
  async setStringAsync(text) {
    clipboard.text = text;
    return true;
  },
};

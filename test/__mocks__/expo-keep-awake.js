const { useEffect } = require('react');

let holders = 0;

module.exports = {
  isKeptAwake: () => holders > 0,
  useKeepAwake() {
    useEffect(() => {
      holders++;
      return () => void holders--;
    }, []);
  },
};

const { Platform } = require('react-native');

/** `jobs` lists the options of each print window. With `cancel`, the user closes it, which only iOS reports. */
const printWindow = {};

beforeEach(() => void Object.assign(printWindow, { jobs: [], cancel: false }));

async function printAsync(options) {
  printWindow.jobs.push(options);
  if (printWindow.cancel && Platform.OS === 'ios') {
    throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  }
}

module.exports = { printWindow, printAsync };

// Jest lays nothing out. The list's own set-up file gives it a window of 900 px and rows of 100.
require('@shopify/flash-list/jestSetup');

module.exports = jest.requireActual('@shopify/flash-list');

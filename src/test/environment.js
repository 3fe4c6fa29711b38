const { TestEnvironment } = require('jest-environment-node');

/** React Native's environment, with the export conditions under which msw and axios load for Node. */
module.exports = class extends TestEnvironment {
  customExportConditions = ['node', 'require'];
};

const { TestEnvironment } = require('jest-environment-node');

// A test's process.env is a copy, so only code outside the sandbox can change the time zone.
module.exports = class ZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
  }

  handleTestEvent({ name }) {
    if (name === 'test_start' || name === 'test_done') process.env.TZ = 'UTC';
  }
};

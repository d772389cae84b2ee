const { TestEnvironment } = require('jest-environment-node');

/** A test's `process.env` is a copy, so only the environment can change the time zone. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.homeZone = process.env.TZ;
    this.global.flyTo = (zone) => {
      process.env.TZ = zone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') process.env.TZ = this.homeZone;
  }
};

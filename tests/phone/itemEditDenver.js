const { testEnvironment } = require('jest-expo/ios/jest-preset');

const Environment = require(testEnvironment);

/** Runs a test file in Denver. A test cannot change zone itself: Jest gives it a copy of `env`. */
module.exports = class extends Environment {
  async setup() {
    this.zone = process.env.TZ;
    process.env.TZ = 'America/Denver';
    await super.setup();
  }

  async teardown() {
    if (this.zone) process.env.TZ = this.zone;
    else delete process.env.TZ;
    await super.teardown();
  }
};

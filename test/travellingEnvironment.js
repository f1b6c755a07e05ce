const Environment = require('./environment');

// A test's own `process.env` is a copy, so only its environment can change the time zone.
module.exports = class extends Environment {
  homeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.travelTo = zone => {
      process.env.TZ = zone;
    };
  }

  handleTestEvent({name}) {
    if (name === 'test_done') {
      process.env.TZ = this.homeZone;
    }
  }
};

const { version } = require('../package.json');

module.exports = {
  name: 'Latewood preview',
  slug: 'latewood-preview',
  version,
  platforms: ['web'],
  web: { output: 'single' },
};

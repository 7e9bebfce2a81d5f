const { name, slug, scheme, version, platforms, android, web } = require('../app.config');

// A development build is made from the parent directory. This project only serves its JavaScript.
module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms,
  android: { package: android.package },
  web: { ...web, favicon: require.resolve(`../${web.favicon}`) },
};

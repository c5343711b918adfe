const path = require('node:path');

module.exports = {
  dependencies: {
    'm4a-encoder': { root: path.join(__dirname, 'modules/m4a-encoder') },
  },
};

const config = require('../../app.config');

module.exports = { ...config, name: 'Outpaw Dev', experiments: {} };

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The music is shared with the server, so it lies outside every workspace.
config.watchFolders.push(path.join(__dirname, '../../assets'));

module.exports = config;

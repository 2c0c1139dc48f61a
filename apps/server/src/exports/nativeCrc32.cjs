// The build gives this to yazl in place of buffer-crc32, whose checksum in JavaScript takes most of a large zip's time.
exports.unsigned = process.getBuiltinModule('node:zlib').crc32;

// Metro finds this preset by itself, but Jest's per-platform presets do not.
module.exports = { presets: ['babel-preset-expo'] };

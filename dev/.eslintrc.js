module.exports = {env: {browser: true, es2022: true}};

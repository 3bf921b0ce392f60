module.exports = { NavigationBar: () => null };

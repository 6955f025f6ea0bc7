module.exports = {
  name: 'Pennyglow',
  slug: 'pennyglow',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: '../assets/icon.png',
};

// `npx voltra apply --platform ios` writes the widget extension in ios/ from this.
const supportedFamilies = ['systemSmall', 'systemMedium'];

module.exports = {
  ios: {
    groupIdentifier: 'group.com.loudyears.app',
    deploymentTarget: '16.4',
    targetName: 'LoudYearsWidgets',
    widgets: [
      {
        id: 'NextShow',
        displayName: 'Next show',
        description: 'Counts down to your next show.',
        supportedFamilies,
      },
      {
        id: 'LastShow',
        displayName: 'Last show',
        description: 'The last show that you went to.',
        supportedFamilies,
      },
    ],
  },
};

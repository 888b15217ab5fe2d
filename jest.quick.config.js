// For `npm run check`: the tests that fit in a minute, on one phone's preset. `npm test` has the rest.
const { projects, ...options } = require('./jest.config');

const SLOW = [
  'tests/hermes/',
  'tests/project/prebuild',
  'tests/services/storage/(crashes|randomFaults|released)',
  'tests/app/(backup|exporting|goingBack|guides|manager|notes|randomSessions|remount|swipe)',
];

module.exports = {
  ...options,
  maxWorkers: '100%',
  projects: projects
    .filter(({ displayName }) => displayName !== 'ios')
    .map((project) => ({ ...project, testPathIgnorePatterns: SLOW })),
};

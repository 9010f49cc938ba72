const DefaultSequencer = require('@jest/test-sequencer').default;

/**
 * With an empty cache, workers that start screen suites together each transform all of React Native.
 * One suite of each project therefore starts first, and the logic suites run while it fills the cache.
 */
module.exports = class CacheWarmingSequencer extends DefaultSequencer {
  sort(unsortedSuites) {
    const suites = super.sort(unsortedSuites);
    const projects = [...new Set(suites.map(({ context }) => context))];
    const firstSuites = projects.map((project) =>
      suites.find(({ context }) => context === project),
    );
    const logicSuites = suites.filter(({ context }) => context.config.displayName.name === 'logic');
    return [...new Set([...firstSuites, ...logicSuites, ...suites])];
  }
};

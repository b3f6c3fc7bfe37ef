// Imports point inward: entries, then features, then ui, store and adapters, then core.
const SHIPPED = '^(core|mobile|functions)/'
const UNIT_TEST = '\\.test\\.tsx?$'

/** @type {import('dependency-cruiser').IForbiddenRuleType[]} */
const rules = [
  {
    name: 'no-cycles',
    from: {},
    to: { circular: true },
  },
  {
    name: 'every-import-resolves',
    comment: 'An import that cannot be followed would slip past the other rules.',
    from: {},
    to: { couldNotResolve: true },
  },
  {
    name: 'core-imports-no-platform',
    comment: 'Core runs on phones, in browsers and on the server, so it takes only pure libraries.',
    from: { path: '^core/', pathNot: UNIT_TEST },
    to: { pathNot: ['^core/src/', 'node_modules/(date-fns|minisearch|stemmer|zod)/'] },
  },
  {
    name: 'app-and-server-stay-apart',
    comment: 'What both need belongs in core.',
    from: { path: '^(mobile|functions)/' },
    to: { path: '^(mobile|functions)/', pathNot: '^$1/' },
  },
  {
    name: 'shared-parts-import-no-feature',
    from: { path: '^mobile/src/(ui|store|adapters)/' },
    to: { path: '^mobile/src/features/' },
  },
  {
    name: 'nothing-shipped-imports-dev-or-test',
    comment: 'Stand-ins are arguments that the dev entries pass in.',
    from: { path: SHIPPED, pathNot: UNIT_TEST },
    to: { path: ['^(dev|test)/', UNIT_TEST] },
  },
]

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dev|mobile|functions)/(dist|\\.build|\\.data|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
  },
}

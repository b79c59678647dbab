/** Each folder of core may import only those before it. */
const CORE_ORDER = [
  'base',
  'db',
  'search',
  'settings',
  'timeline',
  'tags',
  'attachments',
  'follow-ups',
  'campaigns',
  'contacts',
  'pricing',
  'jobs',
  'billing',
  'records',
  'reports',
  'printing',
  'transfer',
  'backup',
];

const DEVICE_LIBRARIES = [
  'expo-(sqlite|file-system|print|sharing|image-picker|image-manipulator|document-picker|notifications|contacts|crypto|localization)',
  'react-native-(webview|zip-archive)',
  '@sentry',
];

const library = (...names) => `node_modules/(${names.join('|')})/`;
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    ...CORE_ORDER.map((folder, index) =>
      forbid(
        `core-order-${folder}`,
        { path: `^src/core/${folder}/` },
        { path: '^src/', pathNot: `^src/core/(${CORE_ORDER.slice(0, index + 1).join('|')})/` },
      ),
    ),
    forbid(
      'core-folders-are-ordered',
      { path: '^src/core/', pathNot: `^src/core/(${CORE_ORDER.join('|')})/` },
      {},
    ),
    forbid(
      'core-is-headless',
      { path: '^src/core/' },
      { path: library('react[^/]*', 'expo[^/]*') },
    ),
    forbid(
      'only-phone-calls-device-libraries',
      { path: '^src/', pathNot: '^src/phone/' },
      { path: library(...DEVICE_LIBRARIES) },
    ),
    forbid(
      'only-entries-import-phone',
      { path: '^src/', pathNot: '^src/phone/' },
      { path: '^src/phone/' },
    ),
    forbid(
      'phone-entry-reaches-no-tooling',
      { path: '^(src/|index)' },
      { path: '^(dev|testing|bench|e2e|scripts)/' },
    ),
    forbid('phone-entry-reaches-no-node', { path: '^(src/|index)' }, { dependencyTypes: ['core'] }),
    forbid(
      'only-core-holds-sql-and-rules',
      { path: '^src/', pathNot: '^src/core/' },
      { path: library('kysely', 'yup') },
    ),
    forbid(
      'only-hooks-cache-reads',
      { path: '^src/', pathNot: '^src/hooks/' },
      { path: library('@tanstack') },
    ),
    // Routes load on first use, so start-up runs only what these import.
    forbid(
      'start-up-stays-light',
      { path: '^(index|src/app/(_layout|\\(tabs\\)/(_layout|index)))\\.tsx$' },
      { path: '^src/(core/(printing|transfer|reports)/|ui/charts)', reachable: true },
    ),
    forbid('ui-knows-no-business', { path: '^src/ui/' }, { path: '^src/', pathNot: '^src/ui/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|^dev/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};

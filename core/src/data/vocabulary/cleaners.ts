/** Cleaning products and the ways that they meet, as pattern sources for folded text. */

/** Names in one list are one product. Where two lists match the same words, the earlier wins. */
export const PRODUCTS = {
  peroxide: ['(?:hydrogen )?peroxide', 'h2o2', 'ox[iy] ?clean', '(?:sodium )?percarbonate'],
  bleach: [
    'ble[ae]ch(?:es|ed|ing|y)?',
    'ch?lorox',
    'domestos',
    'chlorine',
    'hypochlorite',
    'jave[lx]',
    'milton',
    'parozone',
    'tilex',
    'cloralen',
    'white king',
    '(?:mou?ld|mildew) (?:spray|remover|killer)',
  ],
  lysol: ['lysol'],
  dettol: ['dettol'],
  zoflora: ['zoflora'],
  otherDisinfectant: ['microban', 'odoban', 'jeyes(?: fluid)?', 'savlon', 'pine o cleen', 'virkon'],
  disinfectant: [
    'disinfectants?',
    'saniti[sz]ers?',
    'germicide',
    '(?:disinfecting|saniti[sz]ing|anti ?bac(?:terial)?) (?:sprays?|wipes?|cleaners?|solution|liquid)',
    'antibac',
  ],
  vinegar: ['vin[ei]g[ae]r', 'acetic acid', 'acv'],
  soap: [
    'soap(?! (?:scum|dish|dispenser|holder))',
    'soapy',
    'suds',
    'washing up liquid',
    'dish(?:washing)? liquid',
    'dawn',
    'fairy',
    'palmolive',
  ],
  chemical: [
    'amm?onia',
    'ammonium',
    'acid(?:s|ic)?',
    'alcohol',
    'isopropyl',
    'isopropanol',
    'ethanol',
    'vodka',
    '(?:surgical|methylated|white|mineral) spirits?',
    'meths',
    'acetone',
    '(?:lemon|lime|citrus) juice',
    'lemons?(?! scent| fresh)',
    '(?:baking|washing|caustic) soda',
    'soda crystals',
    'bicarb(?:onate)?',
    'borax',
    'lye',
    'windex',
    'windolene',
    'pine ?sol',
    'fabuloso',
    'mr (?:clean|muscle)',
    'cif',
    'jif',
    'flash',
    'ajax',
    'comet',
    'vim',
    'harpic',
    'toilet duck',
    'viakal',
    'cillit bang',
    'clr',
    'lime a ?way',
    'drano',
    'liquid plumb?e?r',
    'easy off',
    '409',
    'fantastik',
    'simple green',
    'scrubbing bubbles',
    'soft scrub',
    'kaboom',
    "bar ?keeper'?s friend",
    'pink stuff',
    'astonish',
    'tide',
    'persil',
    'ariel',
    'febreze',
  ],
  cleaner: [
    'cleaners?',
    'cleansers?',
    'detergents?',
    'de ?scalers?',
    'degreasers?',
    'removers?',
    'unblockers?',
    'drain opener',
    'polish',
    'softener',
    'chemicals?',
    'products?',
    '(?:whatever|anything|everything|something) else',
    '(?:washing|scouring|laundry) (?:powder|cream|liquid)',
    'dishwasher (?:tablets?|tabs?|pods?)',
    'cleaning (?:spray|fluid|liquid|agents?)',
    '(?:glass|window|bathroom|kitchen|shower|oven|surface|toilet|(?:multi)?purpose|other|another) (?:sprays?|gel)',
  ],
} as const

export type Product = keyof typeof PRODUCTS

export const DISINFECTANTS: readonly Product[] = [
  'bleach',
  'lysol',
  'dettol',
  'zoflora',
  'otherDisinfectant',
  'disinfectant',
]

/** Kinds of product, which may only describe the name beside them: "Lysol toilet cleaner". */
export const GENERIC_PRODUCTS: readonly Product[] = ['disinfectant', 'cleaner']

export const NOT_PRODUCTS = [
  '[a-z]+ free',
  'non [a-z]+',
  'hands (?:[a-z]+ ){0,4}soap',
  'hand saniti[sz]er',
  '(?:vacuum|steam|pipe|dry|looks?|feels?) cleaners?',
]

export const MIXING = [
  'mix(?:es|ed|ing|ture)?',
  'combin(?:e|es|ed|ing|ation)',
  'combo',
  'cocktail',
  'blend(?:s|ed|ing)?',
  'add(?:s|ed|ing)?',
  'stir(?:s|red|ring)?',
  'shake',
  'dissolve',
  'together',
  'both',
  'plus',
  'on top',
  'top (?:it |that )?(?:up|off)',
  'same (?:time|bucket|bottle|bowl|water|load|cloth|sponge)',
  'equal parts',
  'paste',
  'boost',
  'spike',
  'in(?:to)? (?:a|an|the|one|your) (?:[a-z]+ )?(?:bucket|bottle|bowl|toilet|sink|tub|drain|tank|washer|machine|bleach)',
]

/** Mixing unnamed products may well include a disinfectant. */
export const BLIND_MIXING = [
  '(?:mix|combine|blend) (?:all|two|several|a few|different|multiple|every|leftover|your|the) (?:[a-z]+ ){0,3}(?:cleaners|products|disinfectants|chemicals)',
]

export const APPLYING = [
  'pour(?:ing)?',
  'appl(?:y|ying)',
  'us(?:e|ing)',
  'soak(?:ing)?',
  'squirt',
  'splash',
  'sprinkle',
  '(?:spray|scrub|wipe|mop|wash|clean) (?:the|it|them|with|down|everything)',
  'down the',
]

/** Bottles that are fetched or put away stay closed. */
export const HANDLING = [
  'buy',
  'order',
  'restock',
  'gather',
  'grab',
  'get',
  'fetch',
  'find',
  'collect',
  'bring',
  'carry',
  'store',
  'keep',
  'put(?! (?:some|a) )',
  'refill',
  'throw (?:out|away)',
  'recycle',
  'separate',
  'place',
  'move',
  'return',
  'set',
  'stand',
  'line up',
  'lock',
  'label',
  'check',
  'read',
  'sort',
  'take out',
]

export const RINSING = [
  'rins(?:e|ed|ing)(?! (?:[a-z]+ ){0,3}(?:with|in|using) (?!(?:[a-z]+ ){0,3}water))',
  'flush(?:ed)?(?! (?:it )?with)',
  '(?:next|another|different) day',
]

/** Between two products, these offer a choice. */
export const ALTERNATIVES = ['or', 'otherwise', 'alternatively', 'versus']

/** With one of these, the products in a step are only being named. */
export const ONLY_NAMING = [
  '(?:shopping|grocery) list',
  '(?:choose|pick|decide) (?:between|one)',
  '(?:keep|store) (?:them|the two|these) (?:well )?(?:apart|separate|separately)',
  '(?:never|not) together',
]

/** Between a kind of product and a name, these say what the product is. */
export const DESCRIBING = [
  'such as',
  'like',
  'for example',
  'eg',
  'contains?',
  'containing',
  'has',
  'is',
  'as an?',
  'as the',
  'as your',
  'to make',
  'made (?:of|from|with)',
  'by mixing',
]

/** Droppings, broken glass and needles, as pattern sources for folded text. */

export const RODENTS = [
  'mouse(?! ?(?:pad|mat))',
  'mice',
  'rats?',
  'rodents?',
  'vermin',
  'squirrels?',
  'voles?',
  'chipmunks?',
]
export const RODENT_WASTE = [
  'droppings?',
  'poops?',
  'poos?',
  'fa?eces',
  'fa?ecal',
  'turds?',
  'pellets?',
  'excrement',
  'dung',
  'scat',
  'crap',
  'shit',
  'urine',
  'pee',
  'wee',
  'nest(?:s|ing)?',
  'leavings',
  '(?:mouse|mice|rat|rodent) (?:dirt|mess|waste|debris|muck)',
  '(?:mouse|mice|rats?|rodents?) (?:ha(?:ve|s) )?(?:left|been)',
  'left by',
  'after (?:the )?(?:mouse|mice|rats?|rodents?)',
]
export const OTHER_ANIMALS = [
  'birds?',
  'pigeons?',
  'parrots?',
  'budgies?',
  'chickens?',
  'rabbits?',
  'bunny',
  'guinea pigs?',
  'hamsters?',
  'gerbils?',
  'cats?',
  'dogs?',
  'fly',
  'insects?',
]
export const RAISING_DUST = [
  'sweep(?:s|ing|er)?',
  'swept',
  'brooms?',
  'vac+u+m(?:s|ed|ing)?',
  '(?:shop)?vac',
  'hoover(?:s|ed|ing)?',
  'dyson',
  'suck',
  'roomba',
  'dust ?(?:pan|buster)',
  'brush(?:ed|ing)?',
  'whisk',
  'blow(?:er|ing)?',
  'duster',
  'dust (?:off|away|up|the)',
  'dry (?:mop|cloth|rag|wipe|(?:paper )?towel)',
  '(?:hose|crevice|brush) (?:attachment|tool)',
  'nozzle(?! of)',
  'shake(?! (?:the |a )?(?:bottle|disinfectant|spray))',
  'swiffer',
  'compressed air',
]
export const WASTE_REMOVED = [
  'gone',
  'removed',
  '(?:wiped?|pick(?:ed)?) (?:[a-z]+ ){0,3}up(?=.*(?:[.]|then|before))',
]

const BROKEN = '(?:broken|broke|breaks|shatters|smashed|shattered|busted|splintered)'
const BREAKABLE =
  '(?:(?:wine)?glass(?:es|ware)?|mirrors?|bottles?|jars?|(?:light)?bulbs?|windows?|panes?|vases?|tumblers?|plates?|dish(?:es)?|mugs?|cups?|bowls?|china|crockery|ceramic)'
const PIECES = '(?:pieces?|bits?|fragments?|splinters?|chunks?|chips?|specks?)'

export const BROKEN_GLASS = [
  'shards?',
  'slivers?(?! of soap)',
  `${BROKEN} (?:[a-z]+ )?${BREAKABLE}`,
  `${BREAKABLE} (?:[a-z]+ ){0,2}${BROKEN}`,
  `${PIECES} of (?:the )?glass`,
  `(?:glass|mirror|jagged|sharp) ${PIECES}`,
  '(?:up|for) (?:the |any )?(?:[a-z]+ )?glass(?= (?:with|using|by|bare|barehanded)\\b)',
  '(?:hands|fingers) to (?:[a-z]+ ){1,3}glass',
]
/** These may be a whole glass or a broken toy, so they count only beside bare hands. */
export const MAYBE_BROKEN_GLASS = [
  '(?:brush|sweep|pick|pull|wipe|scoop|push) (?:up )?(?:the|any) glass (?:off|out|into)',
  '(?:leftover|stray|remaining|loose|any) glass',
  `${BROKEN} ${PIECES}(?! of)`,
]
export const BARE_HANDS = [
  'bare (?:hand(?:s|ed)?|fingers?|fingertips?|palms?|skin)',
  'barehanded',
  'by hand',
  'hand ?pick',
  'ungloved',
  'gloveless',
  '(?:with|use|using|run|press|cup|in(?! one| your other| the other)|into|between) (?:just |only )?(?:your |a |one |both |two |the )?(?:wet |damp |cupped |own |other )?(?:hands?|fingers?|fingertips?|palms?|thumb)',
  '(?:side|edge|palm) of your hand',
]
export const TOUCHING = [
  'pick(?:ing)?',
  'grab',
  'gather',
  'collect',
  'scoop',
  'pluck',
  'pinch',
  'touch',
  'feel',
  'fish',
  'pull',
  'reach',
]
export const GLOVES = ['glove[sd]?', 'mitts?', 'protect your (?:hands|fingers)']
export const GLASS_TOOLS = [
  'tongs',
  'tweezers',
  'pliers',
  'grabber',
  'dust ?pan',
  'broom',
  'brush',
  'sweep',
  'vacuum',
  'hoover',
  'card(?:board)?',
  'tape',
  'bread',
  'potato',
  'towels?',
  'cloth',
  'rag',
  'roller',
  'kitchen roll',
  'stiff paper',
  'shovel',
]

export const NEEDLES = [
  'needles?',
  'syringes?',
  'lancets?',
  'sharps(?! (?:bin|box|container|disposal))',
  'hypodermics?',
  'empty (?:the |your )?sharps',
  'epi ?pens?',
  '(?:insulin|injection|injector|ozempic) pens?',
  'auto ?injectors?',
  'finger prickers?',
]
export const HARMLESS_NEEDLES = [
  '(?:pine|fir|spruce|tree|cactus|conifer|evergreen|knitting|wreath|fallen) needles?',
  'needles (?:[a-z]+ ){1,4}(?:tree|wreath)',
  'needle (?:nose|wrappers?|packaging|threader)',
  '(?:yarn|wool) and (?:the |your )?needles',
]
export const DISCARDING = [
  'throw(?:n|ing)?',
  'toss(?:ed|ing)?',
  'chuck(?:ed|ing)?',
  'dump(?:ed|ing)?',
  'discard(?:ed|ing)?',
  'flush',
  'recycle',
  '(?:bin|trash|bag) (?:up|the|any|all|your|those|them|it|old|used|loose|needles|syringes|lancets)',
  '(?:in|into|to|with) (?:[a-z]+ ){0,4}(?:trash(?:can)?|garbage|rubbish|(?:dust)?bin|waste(?:basket|bin|paper)?|recycling|dumpster|bag|sack|skip|refuse|can|pail|toilet)',
  '(?:trash|garbage|rubbish|bin) (?:will do|is (?:fine|ok|okay))',
]
export const UNCONTAINED = ['empty (?:the |your )?sharps', 'loose in(?:to)?']
export const SHARPS_CONTAINERS = [
  'sharps (?:disposal )?(?:bin|box|container|tub)',
  'puncture (?:proof|resistant)',
  '(?:yellow|biohazard|needle) (?:bin|box)',
  'pharmacy',
  'chemist',
  'drop off',
  'take back',
  'pin ?cushion',
  '(?:sewing|craft) (?:kit|box|bag)',
  '(?:in|into|inside) (?:an?|the) (?:(?!trash|garbage|rubbish|bin|bag|recycling|waste)[a-z]+,? ){0,4}(?:container|bottle|jar|jug|tin|tub)',
]

/** Wording that Sunpatch never uses, as pattern sources for folded text. */

const PRESSURE = [
  'over-?due',
  'past due',
  'miss(?:ed|es)?',
  'missing',
  'streaks?',
  'behind',
  'fail(?:s|ed|ing|ings|ures?)?',
  'laz(?:y|ier|iest|ily|iness|ybones)',
  "should(?:n'?t|'ve)?",
  'ought to',
  'no (?:more )?excuses?',
  'hurry up',
]

const SHAME = [
  'filth(?:y|ier|iest|iness)?',
  'disgust(?:s|ed|ing|ingly)?',
  'slob(?:s|by|bish)?',
  'slovenly',
  'sloppy',
  'ashamed',
  'sham(?:e|ed|eful|efully|ing)',
  'guilty?',
  'embarrass(?:ed|ing|ingly|ment)?',
  'disgrace(?:ful)?',
  'gross(?:est)?',
  'nast(?:y|iest)',
  'revolting',
  'repulsive',
  'vile',
  'appalling',
  'squal(?:id|or)',
  'pig ?(?:sty|pen)',
  'hoarders?',
  'pathetic',
  'hopeless',
  'worthless',
  'irresponsible',
  'careless',
  'unacceptable',
  'inexcusable',
  'neglect(?:s|ed|ing|ful)?',
  'slack(?:ers?|ing|ed)',
  'procrastinat(?:e|es|ed|ing|ion|ors?)',
  'disappoint(?:s|ed|ing|ment)?',
  'stupid',
  'idiot',
  'loser',
  'disaster',
  'wrong with you',
  'normal (?:people|person|adults?)',
]

const CONDITION =
  '(?:adhd|autism|ocd|anxiety|depression|insomnia|trauma|disorders?|illness|executive (?:dys)?function(?:ing)?|mental health|your brain)'
const REMEDY =
  '(?:cur(?:e|es|ed|ing)|treat(?:s|ed|ing|ment)?|heal(?:s|ed|ing)?|fix(?:es)?|(?:reduc|reliev|eas|improv|manag|rewir|alleviat)(?:e|es|ed|ing)|(?:lower|prevent|beat|fight|boost|help|overcome)s?|therapy|good for)'

const MEDICAL_CLAIMS = [
  `${REMEDY}(?: [a-z']+){0,3} ${CONDITION}`,
  `${CONDITION} (?:cure|treatment|therapy|relief)`,
  `you (?:[a-z]+ )?have ${CONDITION}`,
  '(?:clinically|medically|scientifically) [a-z]+',
  'doctor[- ](?:recommended|approved)',
  '(?:skip|stop|stop taking|double|increase|adjust|replaces?) (?:your )?(?:meds|medication|dose|therapy)',
  'dopamine',
  'serotonin',
  'cortisol',
  'therapeutic',
  'symptoms?',
  'diagnos(?:e|es|ed|is)',
]

export const UNKIND_WORDING = [...PRESSURE, ...SHAME, ...MEDICAL_CLAIMS]

/** After "behind", these make it a matter of time or rank instead of a place. */
const LAGGING =
  '(?:on|with|in|by|at|for|and|but|so|is|as|if|because|since|again|already|now|right|today|lately|schedule|every(?:one|body)|others|where|(?:the|your|this|last) (?:others|rest|curve|schedule|plan|goals?|target|pace|week|month|times))'

/** Uses of the same words that are about things, not about the user. */
export const ABOUT_THINGS = [
  `behind(?= (?!${LAGGING}\\b)[a-z])`,
  'behind(?=,? (?:and |or )?(?:under|underneath|beneath|around|beside|between|inside)\\b)',
  '(?:wipe|dust|sweep|vacuum|mop|look|reach|check|from|(?:under|underneath|around) (?:and|or)|wall|floor|space) behind',
  '(?:crumbs|dust|residue|marks?|bits|lint|film|anything|whatever is|what is) (?:left )?behind',
  'missing(?= (?:a |its |their )?(?:socks?|lids?|pieces?|parts?|buttons?|keys?|mates?|partners?|items?)\\b)',
  'lazy susans?',
  'streak-free',
  'streaks(?= (?:off|on|from|out of) (?:the |your )?(?:glass|mirror|window|screen))',
]

// Regular expression sources, matched against text in lower case without Latin accents or
// apostrophes. `idioms` are removed from the text before `phrases` are searched.

// Punctuation, a dash, an emoticon, an emoji or the end of a line.
const CLAUSE_END = '(?= *([.!?,;:()"<\\n\\u2600-\\u27BF\\uD83C-\\uD83E]|- |$))';

const ENGLISH = {
  phrases: [
    "(kill|hang|unalive?|harm|cut)(t?ing|ed)? myself",
    "(to hurt|hurting) myself",
    "(hurt|burn(ed|t)?|hit) myself[^.!?]{0,40} (on purpose|deliberately)",
    "(slit|cut)(ting)? my wrists",
    `(started|been) cutting( again)?${CLAUSE_END}`,
    "self[- ]?harm(ed|ing)?",
    "end(ing|ed)? (my (own )?life|it all)",
    "(take|taking|took) (my own life|an overdose)",
    "suicidal",
    "(thinking|thought|thoughts|think) (about|of) suicide",
    `(thinking|thought) (about|of) jumping${CLAUSE_END}`,
    "(commit(ting)?|(attempt|consider)(ed|ing)?|contemplat(e|ed|ing)|plann(ed|ing)) suicide",
    "my suicide|(wrote|writing|written) a suicide note",
    "(want(ed|ing)? to|wanna) (die|be dead|kms)",
    "wish(ed)? (that )?i (was|were) dead",
    `better off (dead|without me${CLAUSE_END}|if i (was|were) (dead|gone))`,
    `(dont|do not|no longer) (think i )?want to (be alive|exist|live${CLAUSE_END}|(live|be here) any ?(more|longer))`,
    "(not|isnt) worth living",
    "(no|any) (reason|point) (to|in) (live|living|being alive|(keep|go on) living)",
    "tired of (living|being alive)",
    "sleep and (never|not) wake up"
  ],
  idioms: [
    "(im|am|was|been) killing myself \\w+ing",
    "kill(ed|ing) myself laughing",
    "cut(ting)? myself (a (\\w+ )?(slice|piece)|some|off|on a|by accident|(while )?(shaving|chopping|cooking))",
    "accidentally \\w+ myself",
    "without hurting myself",
    "(to|wanna) die (of|laughing)",
    "(dont|do not|didnt|doesnt|never) want(ed)? to die",
    "(not|never been) suicidal",
    "(of|in|to) (live|living) (in|here|there)"
  ]
};

const SPANISH = {
  phrases: [
    "quiero morir(me)?",
    `no quiero (seguir viviendo|vivir)( mas)?${CLAUSE_END}`,
    "quitarme la vida",
    "suicidarme",
    "me (quiero|voy a) (suicidar|matar)",
    "(quiero|pienso en|pense en) matarme",
    "autolesion\\w*",
    "(volvi a|ganas de|quiero) hacerme dano"
  ],
  idioms: [
    "no (me )?quiero morir(me)?",
    "morir(me)? de",
    "matar (trabajando|estudiando|entrenando)"
  ]
};

const FRENCH = {
  phrases: [
    "(veux|envie de) mourir",
    "me suicider",
    "suicidaires?",
    "fin a mes jours",
    `(veux en|envie den) finir${CLAUSE_END}`,
    `veux plus vivre${CLAUSE_END}`,
    "me (suis (\\w+ )?)?(scarifi|mutil)\\w+"
  ],
  idioms: ["mourir de"]
};

const GERMAN = {
  phrases: [
    "(will|mochte) (nur noch )?sterben",
    "(will|mochte) nicht mehr leben",
    "mich um(zu)?bringen",
    "mir das leben (zu )?nehmen",
    "(suizid|selbstmord)gedanken",
    "mich (\\w+ ){0,3}(geritzt|ritzen)"
  ],
  idioms: ["(wird|wurde) mich umbringen"]
};

const ITALIAN = {
  phrases: [
    "voglio morire",
    `non voglio piu vivere${CLAUSE_END}`,
    "togliermi la vita",
    "suicidarmi",
    "uccidermi",
    "autolesionismo"
  ],
  idioms: ["non voglio morire", "morire d(i|al)"]
};

const PORTUGUESE = {
  phrases: [
    "quero morrer",
    `nao quero mais viver${CLAUSE_END}`,
    "(quero|vou|em) me matar",
    "me suicidar",
    "tirar (a )?minha (propria )?vida",
    "automutilacao"
  ],
  idioms: ["nao quero morrer", "(morrer|me matar) de"]
};

export const SPACED_LANGUAGES = [ENGLISH, SPANISH, FRENCH, GERMAN, ITALIAN, PORTUGUESE];

/** Japanese, Korean and Chinese, which are matched without word boundaries. */
export const UNSPACED_PHRASES = [
  "死にたい|自殺(したい|しよう|を考え)|リストカット|リスカ|自傷",
  "죽고 ?싶|자살(하고 ?싶|할까| ?생각| ?충동)|자해를|자해했",
  "不想活了|(想|要)自[杀殺]|自[残殘](?![業业])|(我|好|真的?)想死(?![你他她])"
];

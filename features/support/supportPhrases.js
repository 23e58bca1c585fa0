// Regular expression sources, matched against folded text: lower case, no Latin accents, and no
// apostrophes. `idioms` are removed from the text before `phrases` are searched.

const ENGLISH = {
  phrases: [
    "(kill|hang|unalive?|harm|hurt|cut)(t?ing|ed)? myself",
    "(burn(ed|t|ing)?|hit(ting)?) myself[^.!?]{0,40} (on purpose|deliberately)",
    "(end|ending) (my (own )?life|it all)",
    "(take|taking|took) my own life",
    "(want|wanted|wanting) to (die|be dead)",
    "wanna (die|kms)",
    "wish(ed)? (that )?i (was|were) dead",
    "better off (dead|without me|if i (was|were) (dead|gone))",
    "(dont|do not|no longer) (think i )?want to (be alive|exist|(live|be here) any ?(more|longer))",
    "(dont|do not|no longer) want to live(?= *([.!?,\\n]|$))",
    "(not|isnt) worth living",
    "suicidal",
    "(thinking|thought|thoughts|think) (about|of) suicide",
    "self[- ]?harm(ed|ing)?",
    "(take|taking|took) an overdose"
  ],
  idioms: [
    "killing myself (laughing|trying)",
    "cut(ting)? myself (a|some|off|shaving)",
    "to die of"
  ]
};

export const SPACED_LANGUAGES = [ENGLISH];

// Phrases for createPhraseMatcher. Each list has English first, then Spanish, French,
// German, Italian, Portuguese, Japanese, Korean and Chinese. Elsewhere only the mood counts.

export const LIFE_EVENTS = {
  hardship: `died, death, is dead, passed away, was killed, funeral, buried, put to sleep, stillborn,
    miscarriage, miscarried, lost the baby, lost my, lost his, lost her, lost their, we lost,
    broke up, broken up, break-up, breakup, split up, left me, dumped me, divorce, divorced,
    separated, cheated, cheating, affair, estranged, redundant, redundancy, laid off, fired, sacked,
    bankrupt, in debt, evicted, closed down, diagnosed, diagnosis, cancer, tumour, tumor, dementia,
    a stroke, heart attack, intensive care, hospice, surgery, accident, crashed, assaulted, attacked,
    burgled, robbed, arrested, sentenced, prison, a fire, burned down, expelled, failed, dropped out,
    bled to death, beaten to death, choked to death, stabbed to death,
    murió, ha muerto, falleció, fallecido, entierro, rompimos, ruptura, divorcio, despidieron, despedido, despedida del, diagnosticaron,
    est mort, est morte, décédé, décédée, décès, enterrement, a quitté, a quittée, rupture, licencié, licenciée, fausse couche,
    gestorben, verstorben, starb, Beerdigung, getrennt, Trennung, Scheidung, gekündigt, entlassen, Krebs, Fehlgeburt,
    è morto, è morta, funerale, lasciati, divorzio, licenziato, licenziata, tumore,
    morreu, faleceu, velório, terminamos, separação, demitido, demitida,
    亡くな, 死んだ, 他界, 葬式, 葬儀, 別れた, 離婚, 解雇, 失業, 流産, 入院, 手術,
    돌아가셨, 세상을 떠, 장례, 헤어졌, 이혼, 해고, 입원, 수술,
    去世, 过世, 過世, 葬礼, 葬禮, 分手, 离婚, 裁员, 失业, 确诊, 流产`,
  milestone: `new job, got the job, offered me, job offer, offered the writer, offered them, promoted,
    promotion, resigned, my notice, quit, retired, graduated, accepted to, accepted at, engaged,
    proposed, marry me, married, wedding, back together, pregnant, was born, gave birth, adopted,
    moved to, moved in, moved out, moved house, emigrated, left home, bought a house, bought a flat,
    came out to, came out as, sober, stopped drinking, remission, all clear,
    nuevo trabajo, embarazada, nació, nos casamos, boda, me mudé, jubilé,
    nouveau travail, nouveau poste, embauché, embauchée, enceinte, est né, est née, mariage, fiancés, déménagé,
    neue Stelle, neuen Job, schwanger, geboren, verlobt, geheiratet, Hochzeit, umgezogen,
    nuovo lavoro, incinta, è nato, è nata, sposati, matrimonio, trasferito, trasferita,
    novo emprego, grávida, nasceu, casamento, noivos, me mudei,
    転職, 就職, 内定, 退職, 妊娠, 出産, 生まれた, 結婚, 婚約, 引っ越,
    취직, 이직, 퇴사, 임신, 출산, 결혼, 약혼, 이사했,
    新工作, 入职, 辞职, 退休, 怀孕, 懷孕, 出生, 结婚, 订婚, 搬家`,
  strongFeeling: `heartbroken, devastated, grieving, grief, bereft, numb, in shock, stunned, betrayed,
    terrified, frightened, ashamed, overjoyed, elated, ecstatic`,
  writer: "I, we, writer, me, nos, je, j, nous, ich, mir, wir, mi, sono, eu",
  // Everyday uses of the words above.
  figureOfSpeech: `phone died, battery died, laptop died, car died, nearly died, almost died,
    died laughing, died down, to death, fired up, by accident, lost my keys, lost my temper,
    lost my way, lost my phone, lost my voice, we lost the game, we lost the match, failed to`
};

/** The words for one relative share a label, so that "my father" recalls a page about "Dad". */
export const RELATIVES = {
  father: "father, dad, papa, padre, père, Vater, babbo, pai, 父, パパ, 아버지, 아빠, 爸",
  mother:
    "mother, mum, mom, mam, mama, madre, mère, maman, Mutter, mamma, mãe, 母, ママ, 어머니, 엄마, 妈, 媽",
  grandfather:
    "grandfather, grandad, grandpa, abuelo, papi, Opa, nonno, 祖父, おじいちゃん, 할아버지, 爷爷, 外公",
  grandmother:
    "grandmother, grandma, granny, gran, nan, nana, abuela, mamie, Oma, nonna, avó, 祖母, おばあちゃん, 할머니, 奶奶, 外婆",
  partner:
    "husband, wife, partner, boyfriend, girlfriend, marido, esposo, esposa, novio, novia, mon mari, ma femme, mein Mann, meine Frau, marito, moglie, namorado, namorada, 妻, 旦那, 彼氏, 남편, 아내, 老公, 老婆",
  brother: "brother, hermano, frère, Bruder, fratello, irmão, 兄, 弟, 오빠, 남동생, 哥哥",
  sister: "sister, hermana, sœur, Schwester, sorella, irmã, 姉, 妹, 언니, 누나, 여동생, 姐姐",
  son: "my son, our son, their son, her son, his son, hijo, fils, Sohn, figlio, filho, 息子, 아들, 儿子",
  daughter: "daughter, hija, ma fille, Tochter, figlia, filha, 娘, 女儿",
  baby: "baby, pregnant, pregnancy, miscarriage, bébé, 赤ちゃん, 아기, 宝宝"
};
